import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { useCallback, useEffect, useState } from 'react';

import { describeSharingError } from '../../../api/describeSharingError';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useToast } from '../../../components/ToastProvider';
import { isEditable, type Crawl } from '../../../domain/crawls/crawl';
import { canShareProgress } from '../../../domain/crawls/progress';
import { formatUkDate } from '../../../domain/ukTime';
import { useCrawlActions } from '../../../hooks/useCrawlActions';
import { useToday } from '../../../hooks/useToday';
import { useServices } from '../../../services/ServicesContext';
import { useShareCrawlMutation } from '../../../store/sync/sharingApi';
import { Invitation } from './Invitation';
import { InvitationSkeleton } from './InvitationSkeleton';

interface ShareCrawlSheetProps {
  crawl: Crawl;
  /** Must be stable. `crawlId` is new for a copy of another account's crawl. */
  onShared: (crawlId: string) => void;
  onClose: () => void;
}

/** Publishes `crawl` if it has no code yet, then shows its invitation. */
export function ShareCrawlSheet({
  crawl,
  onShared,
  onClose,
}: ShareCrawlSheetProps) {
  const today = useToday();
  const { changeCrawl } = useCrawlActions();
  const [shareCrawl, { error }] = useShareCrawlMutation();
  const { id, name, date, shareCode, shareUrl, codeValidUntil, memberCount } =
    crawl;
  const sheetProps = {
    title: 'Invite your friends',
    subtitle: 'They see the stops, never your drinks.',
    onClose,
  };

  const publishCrawl = useCallback(async () => {
    const { data: sharedCrawl } = await shareCrawl(id);
    if (sharedCrawl) {
      onShared(sharedCrawl.id);
    }
  }, [id, onShared, shareCrawl]);

  useEffect(() => {
    publishCrawl();
  }, [publishCrawl]);

  if (shareCode === null || shareUrl === null || codeValidUntil === null) {
    return (
      <Sheet {...sheetProps}>
        {error ? (
          <ErrorState {...describeSharingError(error)} onRetry={publishCrawl} />
        ) : (
          <InvitationSkeleton />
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
          hint={`A code works for a week after the crawl. ${isEditable(crawl) ? 'Pick a new date' : 'Duplicate the crawl'} to go again.`}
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
      {crawl.state === 'active' && canShareProgress(crawl) && (
        <SwitchRow
          label="Show the group my stop"
          hint="Your latest pub, for 3 hours"
          isOn={crawl.sharesProgress}
          onChange={sharesProgress =>
            changeCrawl(id, { type: 'setSharesProgress', sharesProgress })
          }
        />
      )}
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
    share.shareText(message).catch(() =>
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
