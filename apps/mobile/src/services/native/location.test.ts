import {
  DeviceEventEmitter,
  Linking,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import { nativeModules } from '../../../testing/nativeModules';
import { nativeLocation } from './location';

const { RNFusedLocation } = nativeModules;

function createPosition(accuracy = 12) {
  return {
    coords: {
      latitude: 53.8,
      longitude: -1.55,
      accuracy,
      altitude: 40,
      heading: -1,
      speed: -1,
    },
    timestamp: 1_800_000_000_000,
  };
}

describe('requestPermission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
    ['disabled', 'switchedOff'],
  ])('reads the iOS status %s as %s', async (status, expected) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    RNFusedLocation.requestAuthorization.mockResolvedValue(status);

    expect(await nativeLocation.requestPermission()).toBe(expected);
  });

  it.each([
    ['granted', 'granted', 'granted'],
    ['never_ask_again', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'blocked'],
  ])(
    'reads fine %s with coarse %s on Android as %s',
    async (fine, coarse, expected) => {
      jest.replaceProperty(Platform, 'OS', 'android');
      PermissionsAndroid.requestMultiple = jest.fn().mockResolvedValue({
        'android.permission.ACCESS_FINE_LOCATION': fine,
        'android.permission.ACCESS_COARSE_LOCATION': coarse,
      });

      expect(await nativeLocation.requestPermission()).toBe(expected);
    },
  );
});

describe('getFix', () => {
  it.each([
    [12, false],
    [2000, true],
  ])(
    'converts a position with an accuracy of %d m',
    async (accuracyM, isApproximate) => {
      RNFusedLocation.getCurrentPosition.mockImplementation(
        (_options, onSuccess) => onSuccess(createPosition(accuracyM)),
      );

      expect(await nativeLocation.getFix()).toEqual({
        status: 'located',
        fix: {
          lat: 53.8,
          lon: -1.55,
          accuracyM,
          isApproximate,
          timestampMs: 1_800_000_000_000,
        },
      });
    },
  );

  it.each([
    ['android', 1, 'Location permission not granted.', 'denied'],
    ['android', 2, 'No location provider available.', 'switchedOff'],
    ['android', 3, 'Location request timed out.', 'timedOut'],
    ['android', 5, 'Location settings are not satisfied.', 'unavailable'],
    ['ios', 1, 'Location permission denied', 'denied'],
    ['ios', 2, 'Location service is turned off', 'switchedOff'],
    [
      'ios',
      2,
      'Unable to retrieve location due to a network failure',
      'unavailable',
    ],
  ] as const)(
    'reads the %s error %d "%s" as %s',
    async (platform, code, message, status) => {
      jest.replaceProperty(Platform, 'OS', platform);
      RNFusedLocation.getCurrentPosition.mockImplementation(
        (_options, _onSuccess, onError) => onError({ code, message }),
      );

      expect(await nativeLocation.getFix()).toEqual({ status });
    },
  );
});

describe('watchFixes', () => {
  it('reports positions until it is unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = nativeLocation.watchFixes(listener);

    DeviceEventEmitter.emit('geolocationDidChange', createPosition());
    unsubscribe();
    DeviceEventEmitter.emit('geolocationDidChange', createPosition());

    expect(listener.mock.calls).toMatchObject([[{ fix: { lat: 53.8 } }]]);
  });

  it('stops the location hardware when it is unsubscribed', () => {
    const unsubscribe = nativeLocation.watchFixes(jest.fn());

    unsubscribe();

    expect(RNFusedLocation.stopObserving).toHaveBeenCalledTimes(1);
  });
});

describe('openSettings on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it("opens the app's settings for a blocked permission", async () => {
    await nativeLocation.openSettings('blocked');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("opens the device's location settings when location is switched off", async () => {
    await nativeLocation.openSettings('switchedOff');

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});
