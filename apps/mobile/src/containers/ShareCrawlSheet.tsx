import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { describeSharingError } from '../api/describeSharingError';
import { ButtonRow } from '../components/ButtonRow';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Invitation } from '../components/Invitation';
import { Sheet } from '../components/Sheet';
import { Skeleton } from '../components/Skeleton';
import { useToast } from '../components/ToastProvider';
import type { Crawl } from '../domain/crawls/crawl';
import { formatUkDate } from '../domain/ukTime';
import { useToday } from '../hooks/useToday';
import { useServices } from '../services/ServicesContext';
import { useShareCrawlMutation } from '../store/sync/sharingApi';
import { radii } from '../theme/metrics';

interface ShareCrawlSheetProps {
  crawl: Crawl;
  onClose: () => void;
}

/** Publishes `crawl` if it has no code yet, then shows its invitation. */
export function ShareCrawlSheet({ crawl, onClose }: ShareCrawlSheetProps) {
  const today = useToday();
  const [shareCrawl, { error }] = useShareCrawlMutation();
  const { id, name, date, shareCode, shareUrl, codeValidUntil, memberCount } =
    crawl;
  const sheetProps = {
    title: 'Invite your friends',
    subtitle: 'They see the stops, never your drinks.',
    onClose,
  };

  useEffect(() => {
    shareCrawl(id);
  }, [id, shareCrawl]);

  if (shareCode === null || shareUrl === null || codeValidUntil === null) {
    return (
      <Sheet {...sheetProps}>
        {error ? (
          <ErrorState
            {...describeSharingError(error)}
            onRetry={() => shareCrawl(id)}
          />
        ) : (
          <View accessible role="progressbar" aria-label="Getting a code">
            <Skeleton height={280} borderRadius={radii.tile} />
          </View>
        )}
      </Sheet>
    );
  }

  if (codeValidUntil < today) {
    return (
      <Sheet {...sheetProps}>
        <EmptyState
          icon={faCalendarXmark}
          tone="warning"
          title="This code has expired"
          hint="A code works for a week after the crawl. Duplicate the crawl to go again."
        />
      </Sheet>
    );
  }

  const message = `Join ${name} on ${formatUkDate(date, 'medium')}. The Ginnel code is ${shareCode}.\n${shareUrl}`;
  const expiryText = `Works until ${formatUkDate(codeValidUntil, 'medium')}`;
  return (
    <Sheet
      {...sheetProps}
      footer={<InvitationActions code={shareCode} message={message} />}
    >
      <Invitation
        code={shareCode}
        url={shareUrl}
        caption={
          memberCount > 1 ? `${expiryText} · ${memberCount} going` : expiryText
        }
      />
    </Sheet>
  );
}

interface InvitationActionsProps {
  code: string;
  message: string;
}

function InvitationActions({ code, message }: InvitationActionsProps) {
  const { clipboard, haptics, share } = useServices();
  const showToast = useToast();
  const [isCopied, setIsCopied] = useState(false);

  function copyCode() {
    clipboard.setText(code);
    haptics.playFeedback('success');
    setIsCopied(true);
  }

  function sendLink() {
    share
      .shareText(message)
      .catch(() =>
        showToast({
          message: "Couldn't send the link. Copy the code instead.",
          isError: true,
        }),
      );
  }

  return (
    <ButtonRow
      buttons={[
        {
          label: isCopied ? 'Copied' : 'Copy code',
          icon: isCopied ? faCheck : faCopy,
          variant: 'secondary',
          onPress: copyCode,
        },
        { label: 'Send link', icon: faArrowUpFromBracket, onPress: sendLink },
      ]}
    />
  );
}
