import type { AppLifecycleService } from '../../src/services/appLifecycle';
import type { BackButtonService } from '../../src/services/backButton';
import type { ConnectivityService } from '../../src/services/connectivity';
import {
  createStandInAppLifecycle,
  createStandInBackButton,
  createStandInConnectivity,
} from '../standIns/deviceState';

export function createPreviewConnectivity(): ConnectivityService {
  const connectivity = createStandInConnectivity();
  const updateState = () => connectivity.setIsOnline(navigator.onLine);
  updateState();
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);
  return connectivity;
}

export function createPreviewAppLifecycle(): AppLifecycleService {
  const appLifecycle = createStandInAppLifecycle();
  document.addEventListener('visibilitychange', () =>
    appLifecycle.setIsInForeground(!document.hidden),
  );
  return appLifecycle;
}

/** The Escape key is the back button. */
export function createPreviewBackButton(): BackButtonService {
  const backButton = createStandInBackButton();
  window.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      backButton.pressButton();
    }
  });
  return backButton;
}
