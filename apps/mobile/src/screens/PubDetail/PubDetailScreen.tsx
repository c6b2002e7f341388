import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonList } from '../../components/SkeletonList';
import { StackScreen } from '../../components/StackScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';
import { PubDetails } from './components/PubDetails';
import { usePub } from './hooks/usePub';

export function PubDetailScreen({ route }: RootScreenProps<'PubDetail'>) {
  const isOnline = useIsOnline();
  const { pub, isLoading, isNotFound, refetchPub } = usePub(route.params.pubId);

  function renderPlaceholder() {
    if (isLoading) {
      return <SkeletonList />;
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon={faWifi}
          tone="neutral"
          title="Needs connection"
          hint="This pub isn't saved on your phone yet."
        />
      );
    }
    if (isNotFound) {
      return (
        <EmptyState
          icon={faMagnifyingGlass}
          title="Pub not found"
          hint="It's no longer on our map. Try searching for its name."
        />
      );
    }
    return <ErrorState title="Couldn't load this pub" onRetry={refetchPub} />;
  }

  return pub ? (
    <PubDetails pub={pub} />
  ) : (
    <StackScreen title="Pub">{renderPlaceholder()}</StackScreen>
  );
}
