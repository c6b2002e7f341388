import { getElement } from '../arrays';
import { calculateDistanceM, type Coordinate } from '../geo';
import {
  getLinkDistanceM,
  improveOrder,
  type DistanceMatrix,
  type Order,
} from './localSearch';

/** Distances are shown to the nearest 10 m, so a smaller saving would read as none. */
const MIN_OFFERED_SAVING_M = 5;

export interface OrderChange {
  order: Order;
  savedDistanceM: number;
}

interface OrderOptimization {
  /** The nearest-neighbour order; null unless it is shorter than the current one. */
  applied: OrderChange | null;
  /** An order that is shorter still, with its saving on top of `applied`. */
  offered: OrderChange | null;
}

export function calculateStraightLineMatrix(
  waypoints: readonly Coordinate[],
): DistanceMatrix {
  return waypoints.map(from =>
    waypoints.map(to => calculateDistanceM(from, to)),
  );
}

export function calculateOrderDistanceM(
  order: Order,
  distancesM: DistanceMatrix,
): number {
  return order.reduce(
    (sum, stopIndex, index) =>
      sum + getLinkDistanceM(distancesM, stopIndex, order[index + 1]),
    0,
  );
}

function completeByNearestNeighbor(
  prefix: Order,
  distancesM: DistanceMatrix,
): Order {
  const order = [...prefix];
  while (order.length < distancesM.length) {
    const getDistanceM = (index: number) =>
      getLinkDistanceM(distancesM, order.at(-1), index);
    const unvisitedIndexes = distancesM
      .map((_, index) => index)
      .filter(index => !order.includes(index));
    order.push(
      unvisitedIndexes.reduce((nearest, index) =>
        getDistanceM(index) < getDistanceM(nearest) ? index : nearest,
      ),
    );
  }
  return order;
}

/** Runs the local search from `order` and from each possible second stop, to escape local minima. */
function findShortOrder(order: Order, distancesM: DistanceMatrix): Order {
  const symmetricDistancesM = distancesM.map((row, from) =>
    row.map(
      (distanceM, to) =>
        (distanceM + getLinkDistanceM(distancesM, to, from)) / 2,
    ),
  );
  const initialOrders = order
    .slice(1)
    .map(secondIndex =>
      completeByNearestNeighbor([0, secondIndex], distancesM),
    );
  return [order, ...initialOrders]
    .map(initialOrder => improveOrder(initialOrder, symmetricDistancesM))
    .reduce(
      (shortest, candidate) =>
        calculateOrderDistanceM(candidate, distancesM) <
        calculateOrderDistanceM(shortest, distancesM)
          ? candidate
          : shortest,
      order,
    );
}

/** The rows of `distancesM` are the stops in their current order. The first stop stays first. */
export function optimizeOrder(distancesM: DistanceMatrix): OrderOptimization {
  const compareOrders = (previousOrder: Order, order: Order): OrderChange => ({
    order,
    savedDistanceM:
      calculateOrderDistanceM(previousOrder, distancesM) -
      calculateOrderDistanceM(order, distancesM),
  });
  const currentOrder = distancesM.map((_, index) => index);
  const nearestChange = compareOrders(
    currentOrder,
    completeByNearestNeighbor([0], distancesM),
  );
  const applied = nearestChange.savedDistanceM > 0 ? nearestChange : null;
  const appliedOrder = applied?.order ?? currentOrder;
  const shortChange = compareOrders(
    appliedOrder,
    findShortOrder(appliedOrder, distancesM),
  );
  return {
    applied,
    offered:
      shortChange.savedDistanceM >= MIN_OFFERED_SAVING_M ? shortChange : null,
  };
}

/** Orders `waypoints` for a short straight-line walk from the first. */
export function sortForShortWalk<Waypoint extends Coordinate>(
  waypoints: readonly Waypoint[],
): Waypoint[] {
  const order = improveOrder(
    waypoints.map((_, index) => index),
    calculateStraightLineMatrix(waypoints),
  );
  return order.map(index => getElement(waypoints, index));
}
