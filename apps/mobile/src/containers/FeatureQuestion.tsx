import { StyleSheet, View } from 'react-native';

import { Chip } from '../components/Chip';
import { FILTER_APPEARANCE } from '../components/filterAppearance';
import { ListRow } from '../components/ListRow';
import type { Pub } from '../domain/pubs/pub';
import type { PubReport, ReportableFeature } from '../domain/pubs/reports';
import { useOwnReports, useSendReport } from '../hooks/useReports';
import { spacing } from '../theme/metrics';

const QUESTIONS: Record<ReportableFeature, string> = {
  dogFriendly: 'Are dogs welcome?',
  beerGarden: 'Is there a beer garden?',
};

const ANSWERS = [
  { label: 'Yes', isPresent: true },
  { label: 'No', isPresent: false },
];

interface FeatureQuestionProps {
  pub: Pub;
  feature: ReportableFeature;
  hasDivider?: boolean;
}

function getHint(
  pub: Pub,
  feature: ReportableFeature,
  ownReport: PubReport | undefined,
): string | undefined {
  if (ownReport) {
    return ownReport.synced ? 'Thanks for answering' : 'Waiting to send';
  }
  if (pub.unknownFeatures.includes(feature)) {
    return undefined;
  }
  return pub[feature] ? 'Listed as yes' : 'Listed as no';
}

/** A one-tap question. The user's answer stays selected and can be changed. */
export function FeatureQuestion({
  pub,
  feature,
  hasDivider,
}: FeatureQuestionProps) {
  const sendReport = useSendReport();
  const ownReport = useOwnReports(pub.id).find(
    report => report.subject === feature,
  );

  return (
    <ListRow
      icon={FILTER_APPEARANCE[feature].icon}
      label={QUESTIONS[feature]}
      hint={getHint(pub, feature, ownReport)}
      hasDivider={hasDivider}
      trailing={
        <View
          role="radiogroup"
          aria-label={QUESTIONS[feature]}
          style={styles.answers}
        >
          {ANSWERS.map(({ label, isPresent }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              accessibilityLabel={`${QUESTIONS[feature]} ${label}`}
              isSelected={ownReport?.isPresent === isPresent}
              onPress={() =>
                sendReport({
                  pubId: pub.id,
                  subject: feature,
                  isPresent,
                  quizDay: null,
                })
              }
            />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  answers: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
});
