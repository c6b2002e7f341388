import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  type AuthorizationResult,
  type GeoError,
} from 'react-native-geolocation-service';
import { convertPosition, convertPositionError } from '../geolocationResults';
import type {
  LocationPermission,
  LocationResult,
  LocationService,
} from '../location';

/** iOS prompts only once, so its `denied` is final. */
const IOS_PERMISSIONS: Record<AuthorizationResult, LocationPermission> = {
  granted: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
  disabled: 'switchedOff',
};

const POSITION_UNAVAILABLE_CODE = 2;
const IOS_SWITCHED_OFF_MESSAGE = 'Location service is turned off';

/** Android uses whichever providers are on, without Google's "improve accuracy" dialog. */
const ANDROID_OPTIONS = {
  showLocationDialog: false,
  forceRequestLocation: true,
};
const FIX_OPTIONS = {
  ...ANDROID_OPTIONS,
  // Indoors, iOS waits about 10 s for any finer accuracy.
  accuracy: { android: 'high', ios: 'hundredMeters' },
  timeout: 15_000,
  maximumAge: 10_000,
} as const;
const WATCH_OPTIONS = {
  ...ANDROID_OPTIONS,
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  distanceFilter: 5,
  interval: 3000,
  fastestInterval: 2000,
} as const;

async function requestAndroidPermission(): Promise<LocationPermission> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  // Android 12 ignores a request for fine location alone, and may grant only coarse.
  const results = Object.values(
    await PermissionsAndroid.requestMultiple([
      PERMISSIONS.ACCESS_FINE_LOCATION,
      PERMISSIONS.ACCESS_COARSE_LOCATION,
    ]),
  );
  if (results.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return results.includes(RESULTS.NEVER_ASK_AGAIN) ? 'blocked' : 'denied';
}

function convertError(error: GeoError): LocationResult {
  // On iOS the code also covers other causes, which only the message tells apart.
  const isSwitchedOff =
    error.code === POSITION_UNAVAILABLE_CODE &&
    (Platform.OS === 'android' || error.message === IOS_SWITCHED_OFF_MESSAGE);
  return isSwitchedOff
    ? { status: 'switchedOff' }
    : convertPositionError(error);
}

export const nativeLocation: LocationService = {
  async requestPermission() {
    return Platform.OS === 'ios'
      ? IOS_PERMISSIONS[await Geolocation.requestAuthorization('whenInUse')]
      : requestAndroidPermission();
  },
  getFix: () =>
    new Promise(resolve =>
      Geolocation.getCurrentPosition(
        position => resolve(convertPosition(position)),
        error => resolve(convertError(error)),
        FIX_OPTIONS,
      ),
    ),
  watchFixes(listener) {
    const watchId = Geolocation.watchPosition(
      position => listener(convertPosition(position)),
      error => listener(convertError(error)),
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  },
  openSettings: permission =>
    permission === 'switchedOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
