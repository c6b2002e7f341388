import { fireEvent, screen } from '@testing-library/react-native';

import { calculateAreaBounds, type Coordinate } from '../src/domain/geo';
import { discoveryRoutes } from '../src/navigation/discoveryRoutes';
import { DiscoverScreen } from '../src/screens/Discover/DiscoverScreen';
import type { Phone } from './phone';
import { renderScreen } from './render';

export function renderDiscover(phone: Phone) {
  return renderScreen(phone, {
    content: <DiscoverScreen />,
    routes: discoveryRoutes,
  });
}

/** Reports that the user has moved the map. */
export function moveMap(center: Coordinate, zoom: number) {
  const bounds = calculateAreaBounds({ ...center, radiusM: 500 });
  fireEvent(
    screen.getByTestId('map'),
    'regionChange',
    { center, zoom, bounds },
    true,
  );
}
