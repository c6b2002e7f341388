import { Linking, Platform } from 'react-native';
import { nativeLinks } from './links';

it.each([
  ['ios', 'https://maps.apple.com/?daddr=53.8,-1.55&dirflg=w'],
  [
    'android',
    'https://www.google.com/maps/dir/?api=1&destination=53.8,-1.55&travelmode=walking',
  ],
] as const)(
  'passes only the destination to the maps app on %s',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await nativeLinks.openDirections({ lat: 53.8, lon: -1.55 });

    expect(Linking.openURL).toHaveBeenCalledWith(expected);
  },
);
