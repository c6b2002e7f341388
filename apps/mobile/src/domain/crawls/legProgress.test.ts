import { buildCoordinate, LEEDS } from '../../../testing/pubFactory';
import { encodePath, estimateLeg, type Leg } from './leg';
import { getRemainingLeg, isWithinArrivalRadius } from './legProgress';

const LEG: Leg = {
  distanceM: 400,
  durationS: 300,
  polyline: encodePath([0, 100, 300, 400].map(buildCoordinate)),
  steps: [
    { instruction: 'Walk north on Briggate.', distanceM: 100, pointIndex: 0 },
    { instruction: 'Continue on New Briggate.', distanceM: 200, pointIndex: 1 },
    {
      instruction: 'Bear left onto North Street.',
      distanceM: 100,
      pointIndex: 2,
    },
  ],
  isEstimate: false,
};

describe('getRemainingLeg', () => {
  it('gives the distance and time that are left', () => {
    expect(getRemainingLeg(LEG, buildCoordinate(200))).toMatchObject({
      distanceM: expect.closeTo(200, 0),
      durationS: expect.closeTo(150, 0),
    });
  });

  it('starts the steps at the one being walked', () => {
    expect(getRemainingLeg(LEG, buildCoordinate(250))?.steps).toMatchObject([
      {
        instruction: 'Continue on New Briggate.',
        distanceM: expect.closeTo(50, 0),
      },
      { instruction: 'Bear left onto North Street.', distanceM: 100 },
    ]);
  });

  it('returns null for a position off the route', () => {
    expect(
      getRemainingLeg(LEG, { ...buildCoordinate(200), lon: LEEDS.lon + 0.001 }),
    ).toBeNull();
  });

  it('handles two pubs at one coordinate', () => {
    const leg = { ...LEG, distanceM: 0, polyline: encodePath([LEEDS, LEEDS]) };

    expect(getRemainingLeg(leg, LEEDS)?.distanceM).toBe(0);
  });
});

describe('estimateLeg', () => {
  it('walks a straight line at 4.8 km/h', () => {
    expect(estimateLeg(LEEDS, buildCoordinate(800))).toMatchObject({
      durationS: 600,
      isEstimate: true,
    });
  });
});

describe('isWithinArrivalRadius', () => {
  it.each([
    [39, true],
    [41, false],
  ])('at %d m returns %s', (distanceM, expected) => {
    expect(isWithinArrivalRadius(buildCoordinate(distanceM), LEEDS)).toBe(
      expected,
    );
  });
});
