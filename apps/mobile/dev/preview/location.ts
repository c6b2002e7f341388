import type {
  LocationResult,
  LocationService,
} from '../../src/services/location';
import {
  convertPosition,
  convertPositionError,
} from '../../src/services/geolocationResults';

const OPTIONS: PositionOptions = { timeout: 10_000, maximumAge: 10_000 };

/** A failure that a browser cannot produce on demand, which `Device.setLocationFailure` stores. */
function getSimulatedFailure(): string | null {
  return sessionStorage.getItem('locationFailure');
}

function requestFix(): Promise<LocationResult> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      position => resolve(convertBrowserPosition(position)),
      error => resolve(convertPositionError(error)),
      OPTIONS,
    ),
  );
}

/** The browser's own timestamp ignores a clock that a test has set. */
function convertBrowserPosition({ coords }: GeolocationPosition) {
  return convertPosition({ coords, timestamp: Date.now() });
}

export const previewLocation: LocationService = {
  async requestPermission() {
    const failure = getSimulatedFailure();
    if (failure === 'blocked' || failure === 'switchedOff') {
      return failure;
    }
    const { status } = await requestFix();
    return status === 'denied' ? 'denied' : 'granted';
  },
  async getFix() {
    const failure = getSimulatedFailure();
    if (failure === 'switchedOff' || failure === 'timedOut') {
      return { status: failure };
    }
    const { state } = await navigator.permissions.query({
      name: 'geolocation',
    });
    return state === 'granted' ? requestFix() : { status: 'denied' };
  },
  watchFixes(listener) {
    const watchId = navigator.geolocation.watchPosition(
      position => listener(convertBrowserPosition(position)),
      error => {
        // Chromium reports this error each time that its emulated position changes.
        if (error.code !== error.POSITION_UNAVAILABLE) {
          listener(convertPositionError(error));
        }
      },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
  async openSettings(permission) {
    console.info(
      `A phone would open the system settings: location is ${permission}`,
    );
  },
};
