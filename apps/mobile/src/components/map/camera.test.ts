import fc from 'fast-check';
import { calculateDistanceM } from '../../domain/geo';
import { calculateCameraPosition, calculateRegion } from './camera';

const VIEWPORT = { width: 390, height: 300 };
const LEEDS = { lat: 53.8, lon: -1.55 };

const ukCoordinate = fc.record({
  lat: fc.double({ min: 49.9, max: 60.9, noNaN: true }),
  lon: fc.double({ min: -8.2, max: 1.8, noNaN: true }),
});

it('shows every coordinate that it is asked to fit', () => {
  const property = fc.property(
    fc.array(ukCoordinate, { minLength: 1 }),
    coordinates => {
      const position = calculateCameraPosition(
        { kind: 'fit', coordinates },
        VIEWPORT,
      );
      const { south, west, north, east } = calculateRegion(
        position,
        VIEWPORT,
      ).bounds;
      return coordinates.every(
        ({ lat, lon }) =>
          south < lat && lat < north && west < lon && lon < east,
      );
    },
  );

  fc.assert(property, { seed: 1 });
});

it('fills the width of the viewport, less a 28-point margin on each side', () => {
  const coordinates = [LEEDS, { ...LEEDS, lon: -1.45 }];

  const position = calculateCameraPosition(
    { kind: 'fit', coordinates },
    VIEWPORT,
  );

  const { west, east } = calculateRegion(position, VIEWPORT).bounds;
  expect(east - west).toBeCloseTo((0.1 * 390) / (390 - 56), 6);
});

it.each([
  ['one coordinate at street level', [LEEDS], 17],
  ['no coordinates as the whole UK', [], 5],
])('fits %s', (_description, coordinates, expectedZoom) => {
  const { zoom } = calculateCameraPosition(
    { kind: 'fit', coordinates },
    VIEWPORT,
  );

  expect(zoom).toBe(expectedZoom);
});

it('has a finite zoom when the viewport is fully covered', () => {
  const coordinates = [LEEDS, { lat: 53.81, lon: -1.56 }];

  const { zoom } = calculateCameraPosition(
    { kind: 'fit', coordinates },
    { width: 0, height: 0 },
  );

  expect(Number.isFinite(zoom)).toBe(true);
});

it('spans 1.1 km across 390 points at zoom 15 in Leeds', () => {
  const { west, east } = calculateRegion(
    { center: LEEDS, zoom: 15 },
    VIEWPORT,
  ).bounds;

  const widthM = calculateDistanceM(
    { ...LEEDS, lon: west },
    { ...LEEDS, lon: east },
  );

  expect(widthM).toBeCloseTo(1100, -1);
});
