import { useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { AppProviders } from './containers/AppProviders';
import { CrawlMaintenance } from './containers/CrawlMaintenance';
import { SyncNotices } from './containers/SyncNotices';
import { RootNavigator } from './navigation/RootNavigator';
import { useIncomingShareCode } from './navigation/useIncomingShareCode';
import { AgeGateScreen } from './screens/AgeGate/AgeGateScreen';
import { AppErrorScreen } from './screens/AppError/AppErrorScreen';
import type { Services } from './services/Services';
import { useServices } from './services/ServicesContext';
import { createStore } from './store/createStore';
import { watchDeviceState } from './store/deviceSlice';
import { useAppDispatch, useAppSelector } from './store/hooks';
import { selectStartupStatus, startApp } from './store/startupSlice';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [store] = useState(() => createStore(services));

  return (
    <AppProviders services={services} store={store}>
      <AppContent />
    </AppProviders>
  );
}

function AppContent() {
  const { appLifecycle, links } = useServices();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectStartupStatus);
  const incomingShareCode = useIncomingShareCode(links);
  const isLoading = status === 'loading';
  const isReady = status === 'ready';

  useEffect(() => {
    dispatch(startApp());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) {
      appLifecycle.hideLaunchScreen();
    }
  }, [appLifecycle, isLoading]);

  // Connectivity checks send requests, so they start only after the age gate.
  useEffect(
    () => (isReady ? dispatch(watchDeviceState()) : undefined),
    [dispatch, isReady],
  );

  switch (status) {
    case 'loading':
      return null;
    case 'ageGate':
      return (
        <AgeGateScreen
          onConfirm={() => dispatch(startApp({ confirmsAge: true }))}
        />
      );
    case 'storageFailed':
    case 'newerVersion':
      return (
        <AppErrorScreen cause={status} onRetry={() => dispatch(startApp())} />
      );
    case 'ready':
      return (
        <ErrorBoundary FallbackComponent={RenderErrorFallback}>
          {/* First, so that a dialog opened by the same event replaces its toast. */}
          <SyncNotices />
          <RootNavigator incomingShareCode={incomingShareCode} />
          <CrawlMaintenance />
        </ErrorBoundary>
      );
  }
}

function RenderErrorFallback({ resetErrorBoundary }: FallbackProps) {
  return <AppErrorScreen cause="renderFailed" onRetry={resetErrorBoundary} />;
}
