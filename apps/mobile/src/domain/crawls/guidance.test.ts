import { buildCoordinate, LEEDS } from '../../../testing/pubFactory';
import {
  formatNextInstruction,
  getGuidance,
  parseManeuver,
  type GuidanceInput,
} from './guidance';
import { estimateLeg, type Leg } from './leg';

const DESTINATION = buildCoordinate(400);

/** Longer than the straight line, as a street route is. */
const SAVED_LEG: Leg = {
  ...estimateLeg(LEEDS, DESTINATION),
  distanceM: 600,
  steps: [
    { instruction: 'Walk north.', distanceM: 600, pointIndex: 0 },
    { instruction: 'You have arrived.', distanceM: 0, pointIndex: 1 },
  ],
  isEstimate: false,
};

function buildGuidance(overrides: Partial<GuidanceInput>) {
  return getGuidance({
    destination: DESTINATION,
    position: null,
    previousStop: LEEDS,
    legs: [SAVED_LEG],
    isOnline: true,
    ...overrides,
  });
}

describe('getGuidance', () => {
  it.each([
    ['the whole leg without a position', {}, 600],
    [
      'the rest of the leg on the route',
      { position: buildCoordinate(200) },
      300,
    ],
    ['a straight line off the route', { position: buildCoordinate(-100) }, 500],
    [
      'a straight line offline',
      { position: buildCoordinate(200), isOnline: false },
      200,
    ],
  ])('measures %s', (_, overrides, expectedM) => {
    expect(buildGuidance(overrides).walk?.distanceM).toBeCloseTo(expectedM, 0);
  });

  it('draws the saved leg offline', () => {
    expect(buildGuidance({ isOnline: false }).leg).toBe(SAVED_LEG);
  });

  it('has no walk to the first stop without a position', () => {
    expect(
      buildGuidance({ previousStop: undefined, legs: [] }).walk,
    ).toBeNull();
  });
});

describe('formatNextInstruction', () => {
  it.each([
    ['Walk north.', null],
    ['In 100 m: You have arrived.', buildCoordinate(300)],
  ])('gives "%s"', (expected, position) => {
    expect(formatNextInstruction(buildGuidance({ position }), 'km')).toBe(
      expected,
    );
  });
});

describe('parseManeuver', () => {
  it.each([
    ['Turn left onto Wright Street', 'left'],
    ['In 30 m: Bear right', 'right'],
    ['Make a sharp left onto Briggate', 'left'],
    ['Walk north on Left Bank', 'straight'],
    ['Your destination is on the right', 'arrive'],
  ])('reads "%s" as %s', (instruction, expected) => {
    expect(parseManeuver(instruction)).toBe(expected);
  });
});
