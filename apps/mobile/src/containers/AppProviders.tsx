import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { UiProviders } from '../components/UiProviders';
import { useSettings } from '../hooks/useSettings';
import type { Services } from '../services/Services';
import { ServicesContext } from '../services/ServicesContext';
import type { AppStore } from '../store/createStore';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ConnectedUiProviders>{children}</ConnectedUiProviders>
      </Provider>
    </ServicesContext>
  );
}

function ConnectedUiProviders({ children }: { children: ReactNode }) {
  const { appearance } = useSettings().settings;

  return <UiProviders appearance={appearance}>{children}</UiProviders>;
}
