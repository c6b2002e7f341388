import { buildCoordinate, LEEDS } from '../../testing/pubFactory';
import {
  calculateAreaBounds,
  calculateDistanceM,
  estimateWalkDurationS,
  sortByDistance,
} from './geo';

describe('calculateDistanceM', () => {
  it('measures Leeds to London as 272 km', () => {
    const london = { lat: 51.5074, lon: -0.1278 };

    expect(Math.round(calculateDistanceM(LEEDS, london) / 1000)).toBe(272);
  });

  it('returns 0 for the same point', () => {
    expect(calculateDistanceM(LEEDS, LEEDS)).toBe(0);
  });
});

describe('estimateWalkDurationS', () => {
  it('assumes 4.8 km/h', () => {
    expect(estimateWalkDurationS(4800)).toBe(3600);
  });
});

describe('calculateAreaBounds', () => {
  const bounds = calculateAreaBounds({ ...LEEDS, radiusM: 1500 });

  it.each([
    ['north', { lat: bounds.north, lon: LEEDS.lon }],
    ['south', { lat: bounds.south, lon: LEEDS.lon }],
    ['east', { lat: LEEDS.lat, lon: bounds.east }],
    ['west', { lat: LEEDS.lat, lon: bounds.west }],
  ])('puts the %s edge one radius from the centre', (_edge, point) => {
    expect(calculateDistanceM(LEEDS, point)).toBeCloseTo(1500, 0);
  });
});

describe('sortByDistance', () => {
  it('puts the nearest first, whatever its direction', () => {
    const points = [400, -150, 100].map(buildCoordinate);

    expect(sortByDistance(points, LEEDS)).toEqual(
      [100, -150, 400].map(buildCoordinate),
    );
  });
});
