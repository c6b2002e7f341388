import { calculateDistanceM, type Coordinate } from '../geo';
import { improveOrder, type DistanceMatrix, type Order } from './localSearch';

/** Distances are shown to the nearest 10 m, so a smaller saving would read as none. */
const MIN_OFFERED_SAVING_M = 5;

export interface OrderChange {
  order: Order;
  savedDistanceM: number;
}

export interface OrderOptimisation {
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
  return order
    .slice(1)
    .reduce(
      (sum, stopIndex, index) => sum + distancesM[order[index]][stopIndex],
      0,
    );
}

function completeByNearestNeighbour(
  prefix: Order,
  distancesM: DistanceMatrix,
): Order {
  const order = [...prefix];
  while (order.length < distancesM.length) {
    const row = distancesM[order[order.length - 1]];
    const unvisitedIndexes = row
      .map((_, index) => index)
      .filter(index => !order.includes(index));
    order.push(
      unvisitedIndexes.reduce((nearest, index) =>
        row[index] < row[nearest] ? index : nearest,
      ),
    );
  }
  return order;
}

/** Runs the local search from `order` and from each possible second stop, to escape local minima. */
export function findShortOrder(
  order: Order,
  distancesM: DistanceMatrix,
): Order {
  const symmetricDistancesM = distancesM.map((row, from) =>
    row.map((distanceM, to) => (distanceM + distancesM[to][from]) / 2),
  );
  const initialOrders = order
    .slice(1)
    .map(secondIndex =>
      completeByNearestNeighbour([0, secondIndex], distancesM),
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
export function optimiseOrder(distancesM: DistanceMatrix): OrderOptimisation {
  const compareOrders = (previousOrder: Order, order: Order): OrderChange => ({
    order,
    savedDistanceM:
      calculateOrderDistanceM(previousOrder, distancesM) -
      calculateOrderDistanceM(order, distancesM),
  });
  const currentOrder = distancesM.map((_, index) => index);
  const nearestChange = compareOrders(
    currentOrder,
    completeByNearestNeighbour([0], distancesM),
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
