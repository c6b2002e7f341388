import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { baseApi } from '../../../store/baseApi';
import { useAppDispatch } from '../../../store/hooks';

export function PubsUnavailable() {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  return isOnline ? (
    <ErrorState
      title="Couldn't load pubs"
      hint="Check your signal and give it another go."
      onRetry={() => dispatch(baseApi.util.invalidateTags(['PubList']))}
    />
  ) : (
    <EmptyState
      icon={faWifi}
      tone="neutral"
      title="Needs connection"
      hint="No pubs are saved for this area yet. We'll plan it once you're back online."
    />
  );
}
