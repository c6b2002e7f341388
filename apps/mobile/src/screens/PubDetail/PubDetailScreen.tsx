import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { StackScreen } from '../../components/StackScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';
import { PubDetails } from './components/PubDetails';
import { PubDetailSkeleton } from './components/PubDetailSkeleton';
import { usePub } from './hooks/usePub';

export function PubDetailScreen({ route }: RootScreenProps<'PubDetail'>) {
  const isOnline = useIsOnline();
  const { pub, isLoading, isNotFound, refetchPub } = usePub(route.params.pubId);

  function renderFailure() {
    if (!isOnline) {
      return (
        <EmptyState
          icon={faWifi}
          tone="neutral"
          title="Needs connection"
          hint="This pub isn't saved on your phone. It will load when you're back online."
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
    return (
      <ErrorState
        title="Couldn't load this pub"
        hint="Check your signal and try again."
        onRetry={refetchPub}
      />
    );
  }

  if (pub) {
    return <PubDetails pub={pub} />;
  }
  if (isLoading) {
    return <PubDetailSkeleton />;
  }
  return <StackScreen title="Pub">{renderFailure()}</StackScreen>;
}
