import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { AppLifecycleService } from '../appLifecycle';

export const nativeAppLifecycle: AppLifecycleService = {
  // iOS reports `inactive` while a system prompt covers the app, which is still the foreground.
  isInForeground: () => AppState.currentState !== 'background',
  watchForegroundState(listener) {
    let wasInForeground = nativeAppLifecycle.isInForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isInForeground = state !== 'background';
      if (isInForeground !== wasInForeground) {
        wasInForeground = isInForeground;
        listener(isInForeground);
      }
    });
    return () => subscription.remove();
  },
  hideLaunchScreen: () => BootSplash.hide({ fade: true }),
};
