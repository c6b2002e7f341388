import type { Unsubscribe } from './subscription';

export interface BackButtonService {
  /** The latest subscriber receives Android's back button instead of the navigator. */
  subscribe(onPress: () => void): Unsubscribe;
}
