import type { Coordinate } from '../../src/domain/geo';
import type { Clock } from '../../src/services/clock';
import type {
  LocationFailure,
  LocationFix,
  LocationPermission,
  LocationResult,
  LocationService,
} from '../../src/services/location';
import { createEmitter } from './emitter';

export const LEEDS_CENTER: Coordinate = { lat: 53.797418, lon: -1.543794 };

type Position = Coordinate & Partial<LocationFix>;

/** Starts with permission granted and a precise fix at `LEEDS_CENTER`. */
export function createStandInLocation(clock: Clock) {
  const emitter = createEmitter<LocationResult>();
  let permission: LocationPermission = 'granted';
  let position: Position = LEEDS_CENTER;
  let failure: LocationFailure | null = null;

  function getResult(): LocationResult {
    if (permission !== 'granted') {
      return { status: permission === 'blocked' ? 'denied' : permission };
    }
    if (failure !== null) {
      return { status: failure };
    }
    const timestampMs = clock.getNow().getTime();
    return {
      status: 'located',
      fix: { accuracyM: 10, isApproximate: false, timestampMs, ...position },
    };
  }

  const service: LocationService = {
    requestPermission: async () => permission,
    getFix: async () => getResult(),
    watchFixes(listener) {
      listener(getResult());
      return emitter.addListener(listener);
    },
    openSettings: async () => {},
  };

  return {
    ...service,
    getWatcherCount: emitter.getListenerCount,
    setPermission(value: LocationPermission) {
      permission = value;
    },
    setPosition(value: Position) {
      position = value;
      failure = null;
      emitter.emitValue(getResult());
    },
    setFailure(value: LocationFailure) {
      failure = value;
      emitter.emitValue(getResult());
    },
  };
}
