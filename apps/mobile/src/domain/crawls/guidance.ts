import { formatDistance, type DistanceUnit } from '../formatting';
import type { Coordinate } from '../geo';
import { estimateLeg, type Leg, type LegStep, type Walk } from './leg';
import { getRemainingLeg } from './legProgress';

export interface GuidanceInput {
  destination: Coordinate;
  /** The user's position, when it is known and they are walking. */
  position: Coordinate | null;
  /** The stop that the user is coming from. */
  previousStop: Coordinate | undefined;
  /** Routes that end at `destination`, best first. */
  legs: Leg[];
  isOnline: boolean;
}

export interface Guidance {
  /** The route to draw. */
  leg: Leg | undefined;
  /** What is left to walk; null when there is nowhere to measure from. */
  walk: Walk | null;
  steps: LegStep[];
  /** True when `steps` starts at the user's position. */
  isOnRoute: boolean;
}

/** Offline, the saved route is still drawn and followed, but the distance is a straight line. */
export function getGuidance({
  destination,
  position,
  previousStop,
  legs,
  isOnline,
}: GuidanceInput): Guidance {
  const origin = position ?? previousStop;
  if (!origin) {
    return { leg: undefined, walk: null, steps: [], isOnRoute: false };
  }
  const straightLeg = estimateLeg(origin, destination);
  for (const leg of legs) {
    const remainingLeg = position && getRemainingLeg(leg, position);
    if (remainingLeg) {
      return {
        leg,
        walk: isOnline ? remainingLeg : straightLeg,
        steps: remainingLeg.steps,
        isOnRoute: true,
      };
    }
  }
  const leg = legs.find(candidate => !candidate.isEstimate) ?? straightLeg;
  return {
    leg,
    walk: isOnline && !position ? leg : straightLeg,
    steps: leg.steps,
    isOnRoute: false,
  };
}

/** The coming turn while the user is on the route, else its first step. */
export function formatNextInstruction(
  { steps, isOnRoute }: Guidance,
  unit: DistanceUnit,
): string | undefined {
  const [currentStep, nextStep] = steps;
  return isOnRoute && currentStep && nextStep
    ? `In ${formatDistance(currentStep.distanceM, unit)}: ${nextStep.instruction}`
    : currentStep?.instruction;
}

export type Maneuver = 'left' | 'right' | 'straight' | 'arrive';

/** Reads the router's English `instruction`, since a step has no field for its direction. */
export function parseManeuver(instruction: string): Maneuver {
  const side = /\b(?:Turn|Bear|Keep|sharp) (left|right)\b/.exec(
    instruction,
  )?.[1];
  if (side === 'left' || side === 'right') {
    return side;
  }
  return instruction.includes('destination') ? 'arrive' : 'straight';
}
