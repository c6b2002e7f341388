import type { MapStyleElement } from 'react-native-maps';
import type { Colors } from '../../../theme/colors';

/** Hides Google's own businesses and icons, so that the app's markers stand out. Later rules win. */
export function createMapStyle(colors: Colors): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  const createColorRule = (
    featureType: string,
    elementType: string,
    color: string,
  ) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });

  return [
    createColorRule('all', 'geometry', colors.mapLand),
    createColorRule('all', 'labels.text.fill', colors.mapLabel),
    createColorRule('all', 'labels.text.stroke', colors.mapLand),
    createColorRule('poi.park', 'geometry', colors.mapPark),
    createColorRule('water', 'geometry', colors.mapWater),
    createColorRule('road', 'geometry', colors.mapMainRoad),
    createColorRule('road.local', 'geometry', colors.mapStreet),
    { elementType: 'labels.icon', stylers: hidden },
    { featureType: 'poi', elementType: 'labels', stylers: hidden },
    { featureType: 'administrative.land_parcel', stylers: hidden },
  ];
}
