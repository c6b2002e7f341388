import type { Unsubscribe } from './subscription';

export interface ConnectivityService {
  /**
   * Reports the current state soon after subscribing, then after each network change.
   * No network request is made before the first subscription.
   */
  watchOnlineState(listener: (isOnline: boolean) => void): Unsubscribe;
}
