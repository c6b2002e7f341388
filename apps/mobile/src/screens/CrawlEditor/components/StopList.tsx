import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
} from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';

import {
  MAX_STOP_COUNT,
  type CrawlWithPubs,
  type StopWithPub,
} from '../../../domain/crawls/crawl';
import type { Leg } from '../../../domain/crawls/leg';
import type { Visit } from '../../../domain/crawls/schedule';
import { useCrawlActions } from '../../../hooks/useCrawlActions';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useSession } from '../../../hooks/useSession';
import { useServices } from '../../../services/ServicesContext';
import { useRefreshCrawlMutation } from '../../../store/sync/sharingApi';
import { spacing } from '../../../theme/metrics';
import { EditorStopRow } from './EditorStopRow';

/** Longer than the platforms' scroll thresholds, so that scrolling, pulling and swiping win until a drag begins. */
const DRAG_ACTIVATION_DISTANCE = 14;

interface StopListProps {
  crawl: CrawlWithPubs;
  legs: Leg[];
  visits: (Visit | null)[];
  header: ReactElement;
  footer: ReactElement;
}

export function StopList({
  crawl,
  legs,
  visits,
  header,
  footer,
}: StopListProps) {
  const { haptics } = useServices();
  const { isSignedIn } = useSession();
  const { changeCrawl } = useCrawlActions();
  const [refreshCrawl] = useRefreshCrawlMutation();
  const refreshProps = usePullToRefresh(() => refreshCrawl(crawl.id).unwrap());
  // Holds a dropped row in its new position until the saved order has been read back.
  const [drop, setDrop] = useState<{
    savedStops: StopWithPub[];
    stops: StopWithPub[];
  } | null>(null);

  // After a drag that moved nothing, the library reports the next pan as a drag of the same row.
  const [isDragging, setIsDragging] = useState(false);

  function handleDragBegin() {
    setIsDragging(true);
    haptics.playFeedback('impact');
  }

  async function handleDragEnd({ data, from, to }: DragEndParams<StopWithPub>) {
    const hasMoved = isDragging && from !== to;
    setIsDragging(false);
    if (!hasMoved) {
      return;
    }
    setDrop({
      savedStops: crawl.stops,
      stops: data.map((stop, position) => ({ ...stop, position })),
    });
    const changedCrawl = await changeCrawl(crawl.id, {
      type: 'reorderStops',
      stopIds: data.map(stop => stop.id),
    });
    if (!changedCrawl) {
      setDrop(null);
    }
  }

  return (
    <DraggableFlatList
      data={drop?.savedStops === crawl.stops ? drop.stops : crawl.stops}
      keyExtractor={stop => stop.id}
      renderItem={({ item: stop, drag, isActive }) => (
        <EditorStopRow
          crawl={crawl}
          stop={stop}
          visit={visits[stop.position]}
          nextLeg={legs[stop.position]}
          isDragged={isActive}
          onDragStart={drag}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      initialNumToRender={MAX_STOP_COUNT}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={handleDragBegin}
      onDragEnd={handleDragEnd}
      refreshControl={
        isSignedIn && crawl.shareCode !== null ? (
          // On Android an enabled control takes over a downward drag of a row.
          <RefreshControl {...refreshProps} enabled={!isDragging} />
        ) : undefined
      }
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: spacing.gutter },
  footer: { flexGrow: 1 },
});
