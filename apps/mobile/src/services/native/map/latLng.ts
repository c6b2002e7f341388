import type { LatLng } from 'react-native-maps';
import type { Coordinate } from '../../../domain/geo';

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}
