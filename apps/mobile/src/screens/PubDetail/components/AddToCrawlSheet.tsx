import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../../components/Button';
import { CrawlNameDialog } from '../../../components/CrawlNameDialog';
import { ErrorState } from '../../../components/ErrorState';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { SkeletonList } from '../../../components/SkeletonList';
import { useToast } from '../../../components/ToastProvider';
import { hasPub, isEditable, type Crawl } from '../../../domain/crawls/crawl';
import {
  getDefaultCrawlName,
  getDisplayDate,
  sortCrawls,
} from '../../../domain/crawls/lifecycle';
import { formatCount } from '../../../domain/formatting';
import type { Pub } from '../../../domain/pubs/pub';
import { formatRelativeDate } from '../../../domain/ukTime';
import { useCrawlActions } from '../../../hooks/useCrawlActions';
import { useToday } from '../../../hooks/useToday';
import { useListCrawlsQuery } from '../../../store/crawls/crawlsApi';

interface AddToCrawlSheetProps {
  /** Must already be stored. */
  pub: Pub;
  onClose: () => void;
}

export function AddToCrawlSheet({ pub, onClose }: AddToCrawlSheetProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const {
    data: crawls = [],
    isLoading,
    isError,
    refetch,
  } = useListCrawlsQuery();
  const { createCrawl, changeCrawl } = useCrawlActions();
  const [isNaming, setIsNaming] = useState(false);

  function confirmAddition(crawl: Crawl | null): Crawl | null {
    if (crawl) {
      showToast({
        message: `Added to ${crawl.name}`,
        action: {
          label: 'View',
          onPress: () =>
            navigation.navigate('CrawlEditor', { crawlId: crawl.id }),
        },
      });
    }
    return crawl;
  }

  function addToCrawl(crawlId: string) {
    onClose();
    changeCrawl(crawlId, {
      type: 'addStop',
      stop: { id: createUuid(), pubId: pub.id },
    }).then(confirmAddition);
  }

  if (isNaming) {
    return (
      <CrawlNameDialog
        title="New crawl"
        submitLabel="Create"
        initialName={getDefaultCrawlName(today)}
        onSubmit={name =>
          createCrawl({ name, date: today, pubIds: [pub.id] }).then(
            confirmAddition,
          )
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title="Add to crawl"
      subtitle={pub.name}
      footer={
        <Button
          label="New crawl"
          icon={faPlus}
          onPress={() => setIsNaming(true)}
        />
      }
      onClose={onClose}
    >
      {isLoading && <SkeletonList rowCount={2} />}
      {isError && (
        <ErrorState title="Couldn't load your crawls" onRetry={refetch} />
      )}
      {sortCrawls(crawls.filter(isEditable), today).map(crawl => (
        <ListRow
          key={crawl.id}
          icon={faRoute}
          label={crawl.name}
          hint={`${formatRelativeDate(getDisplayDate(crawl), 'medium', today)} · ${formatCount(crawl.stops.length, 'stop')}`}
          trailing={
            hasPub(crawl, pub.id) ? (
              <Icon icon={faCheck} color="successText" />
            ) : (
              <Icon icon={faPlus} color="primaryText" />
            )
          }
          hasDivider
          onPress={() => addToCrawl(crawl.id)}
        />
      ))}
    </Sheet>
  );
}
