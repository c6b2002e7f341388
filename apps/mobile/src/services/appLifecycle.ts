import type { Unsubscribe } from './subscription';

export interface AppLifecycleService {
  isInForeground(): boolean;
  /** Reports changes only. */
  watchForegroundState(
    listener: (isInForeground: boolean) => void,
  ): Unsubscribe;
  /** The launch screen covers the app until this is called. */
  hideLaunchScreen(): Promise<void>;
}
