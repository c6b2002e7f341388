import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';

import { EmptyState } from '../../components/EmptyState';
import { SkeletonList } from '../../components/SkeletonList';
import { StackScreen } from '../../components/StackScreen';
import { useDistanceOrigin } from '../../hooks/useDistanceOrigin';
import { usePosition, usePositionRefresh } from '../../hooks/usePosition';
import type { RootScreenProps } from '../../navigation/types';
import { GeneratedCrawl } from './components/GeneratedCrawl';

export function PlanCrawlScreen({
  navigation,
  route,
}: RootScreenProps<'PlanCrawl'>) {
  const { origin, townName } = useDistanceOrigin();
  const { isLocating } = usePosition();
  usePositionRefresh();
  const start = route.params?.start;

  if (start) {
    const firstPub = 'id' in start ? start : null;
    return (
      <GeneratedCrawl
        origin={start}
        startName={start.name}
        firstPub={firstPub}
      />
    );
  }
  if (origin) {
    return (
      <GeneratedCrawl
        origin={origin}
        startName={townName ?? 'here'}
        firstPub={null}
      />
    );
  }
  return (
    <StackScreen title="Plan one for me">
      {isLocating ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon={faWandMagicSparkles}
          tone="accent"
          title="Where are you starting?"
          hint="Pick a place or a pub and we'll find a short walk from there."
          action={{
            label: 'Choose a start',
            onPress: () => navigation.navigate('PlanStart'),
          }}
        />
      )}
    </StackScreen>
  );
}
