import { Linking, Platform } from 'react-native';
import type { Coordinate } from '../../domain/geo';
import type { LinkService } from '../links';

function buildDirectionsUrl({ lat, lon }: Coordinate): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=walking`;
}

export const nativeLinks: LinkService = {
  openUrl: url => Linking.openURL(url),
  openDirections: destination =>
    Linking.openURL(buildDirectionsUrl(destination)),
  getInitialUrl: () => Linking.getInitialURL(),
  watchIncomingUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
