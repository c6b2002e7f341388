import type { Coordinate } from '../domain/geo';
import type { Unsubscribe } from './subscription';

/**
 * `denied` can be requested again. `blocked` (for this app) and `switchedOff`
 * (for the whole device) change only in the system settings.
 */
export type LocationPermission =
  'granted' | 'denied' | 'blocked' | 'switchedOff';

export interface LocationFix extends Coordinate {
  accuracyM: number;
  /** True when the fix identifies a neighbourhood at best, as it does without precise location access. */
  isApproximate: boolean;
  /** Milliseconds since the Unix epoch. */
  timestampMs: number;
}

export type LocationFailure =
  'denied' | 'switchedOff' | 'timedOut' | 'unavailable';

export type LocationResult =
  { status: 'located'; fix: LocationFix } | { status: LocationFailure };

export interface LocationService {
  /** Shows the system prompt unless the answer is already final. */
  requestPermission(): Promise<LocationPermission>;
  /** Never prompts and never rejects. Any missing permission is `denied`. */
  getFix(): Promise<LocationResult>;
  watchFixes(listener: (result: LocationResult) => void): Unsubscribe;
  /** Opens the system settings page that resolves `permission`. */
  openSettings(permission: 'blocked' | 'switchedOff'): Promise<void>;
}
