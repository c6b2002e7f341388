import { useState } from 'react';

import { FILTER_APPEARANCE } from '../../../components/filterAppearance';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { FeatureQuestion } from '../../../containers/FeatureQuestion';
import {
  hasQuiz,
  WEEKDAY_NAMES,
  WEEKDAYS,
  type Pub,
} from '../../../domain/pubs/pub';
import {
  findRecentQuizReport,
  REPORTABLE_FEATURES,
  type PubReport,
} from '../../../domain/pubs/reports';
import { useNow } from '../../../hooks/useNow';
import { useOwnReports, useSendReport } from '../../../hooks/useReports';

const DAY_OPTIONS = WEEKDAYS.map(day => ({
  value: day,
  label: WEEKDAY_NAMES[day],
}));

interface CommunityRowsProps {
  pub: Pub;
}

function getQuizHint(
  pub: Pub,
  ownReport: PubReport | undefined,
): string | undefined {
  if (ownReport?.quizDay) {
    const answer = `You said ${WEEKDAY_NAMES[ownReport.quizDay]}`;
    return ownReport.synced ? answer : `${answer} · waiting to send`;
  }
  return pub.quizReports > 0 && !hasQuiz(pub)
    ? 'One more report earns the quiz badge'
    : undefined;
}

export function CommunityRows({ pub }: CommunityRowsProps) {
  const sendReport = useSendReport();
  const ownQuizReport = findRecentQuizReport(useOwnReports(pub.id), useNow());
  const [isChoosingDay, setIsChoosingDay] = useState(false);

  return (
    <>
      <ListRow
        hasDivider
        icon={FILTER_APPEARANCE.quiz.icon}
        label="Report quiz night"
        hint={getQuizHint(pub, ownQuizReport)}
        onPress={() => setIsChoosingDay(true)}
      />
      {REPORTABLE_FEATURES.map(feature => (
        <FeatureQuestion key={feature} hasDivider pub={pub} feature={feature} />
      ))}
      {isChoosingDay && (
        <OptionSheet
          title="Which night is the quiz?"
          subtitle="You can report each pub once a week."
          options={DAY_OPTIONS}
          selectedValue={ownQuizReport?.quizDay}
          onSelect={quizDay =>
            sendReport({
              pubId: pub.id,
              subject: 'quiz',
              quizDay,
              isPresent: null,
            })
          }
          onClose={() => setIsChoosingDay(false)}
        />
      )}
    </>
  );
}
