import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { CrawlNameDialog } from '../components/CrawlNameDialog';
import { Dialog } from '../components/Dialog';
import { IconButton } from '../components/IconButton';
import { MenuSheet, type MenuItem } from '../components/MenuSheet';
import { useToast } from '../components/ToastProvider';
import { isEditable, type Crawl } from '../domain/crawls/crawl';
import {
  createDuplicateDraft,
  isRemovalUndoable,
} from '../domain/crawls/lifecycle';
import { canShareProgress } from '../domain/crawls/progress';
import { getUkDate } from '../domain/ukTime';
import { useCrawlActions } from '../hooks/useCrawlActions';
import { useServices } from '../services/ServicesContext';

function describeRemoval(crawl: Crawl): string {
  if (crawl.role === 'member') {
    return 'It goes from your list. You can join again while its code works.';
  }
  return crawl.shareCode === null
    ? "It's under way, and you'll lose your progress. Your drinks stay in your log."
    : 'Its code stops working. Anyone who has joined is told and keeps a copy.';
}

interface CrawlMenuButtonProps {
  crawl: Crawl;
  onRemoved?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function CrawlMenuButton({
  crawl,
  onRemoved,
  style,
}: CrawlMenuButtonProps) {
  const { clock } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const { createCrawl, changeCrawl, removeCrawl } = useCrawlActions();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'removal' | null>(
    null,
  );
  const closeOverlay = () => setOverlay(null);
  const removalVerb = crawl.role === 'member' ? 'Leave' : 'Delete';

  async function handleDuplicate() {
    const copy = await createCrawl(
      createDuplicateDraft(crawl, getUkDate(clock.getNow())),
    );
    if (copy) {
      navigation.dispatch(
        StackActions.push('CrawlEditor', { crawlId: copy.id }),
      );
      showToast({ message: 'Copied to a new draft' });
    }
  }

  async function handleRemove() {
    closeOverlay();
    if (await removeCrawl(crawl.id)) {
      onRemoved?.();
    }
  }

  const items: MenuItem[] = [];
  if (isEditable(crawl)) {
    items.push({
      label: 'Rename',
      icon: faPen,
      onPress: () => setOverlay('rename'),
    });
  }
  if (crawl.startedAt !== null && canShareProgress(crawl)) {
    items.push({
      label: crawl.sharesProgress
        ? 'Hide my stop from the group'
        : 'Show my stop to the group',
      icon: crawl.sharesProgress ? faEyeSlash : faEye,
      onPress: () =>
        changeCrawl(crawl.id, {
          type: 'setSharesProgress',
          sharesProgress: !crawl.sharesProgress,
        }),
    });
  }
  items.push(
    { label: 'Duplicate', icon: faCopy, onPress: handleDuplicate },
    {
      label: `${removalVerb} crawl`,
      icon: crawl.role === 'member' ? faRightFromBracket : faTrashCan,
      isDestructive: true,
      onPress: isRemovalUndoable(crawl)
        ? handleRemove
        : () => setOverlay('removal'),
    },
  );

  return (
    <>
      <IconButton
        icon={faEllipsis}
        accessibilityLabel={`Options for ${crawl.name}`}
        onPress={() => setOverlay('menu')}
        style={style}
      />
      {overlay === 'menu' && (
        <MenuSheet title={crawl.name} items={items} onClose={closeOverlay} />
      )}
      {overlay === 'rename' && (
        <CrawlNameDialog
          title="Rename crawl"
          submitLabel="Save"
          initialName={crawl.name}
          onSubmit={name =>
            changeCrawl(crawl.id, { type: 'updateDetails', details: { name } })
          }
          onClose={closeOverlay}
        />
      )}
      {overlay === 'removal' && (
        <Dialog
          title={`${removalVerb} ${crawl.name}?`}
          message={describeRemoval(crawl)}
          actions={[
            { label: removalVerb, variant: 'danger', onPress: handleRemove },
          ]}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
