import fc from 'fast-check';

import type { DistanceMatrix, Order } from './localSearch';
import { calculateOrderDistanceM, optimizeOrder } from './stopOrder';

function buildLineMatrix(offsetsM: number[]): DistanceMatrix {
  return offsetsM.map(fromM => offsetsM.map(toM => Math.abs(toM - fromM)));
}

/** Asymmetric and with no triangle inequality, which is harsher than any street map. */
const matrices = fc.integer({ min: 2, max: 15 }).chain(stopCount => {
  const size = { minLength: stopCount, maxLength: stopCount };
  return fc.array(fc.array(fc.nat(3000), size), size);
});

/** Passes the current, applied and offered orders of each generated matrix. */
function checkEveryOptimization(
  checkOrders: (orders: Order[], distancesM: DistanceMatrix) => void,
): void {
  const property = fc.property(matrices, distancesM => {
    const { applied, offered } = optimizeOrder(distancesM);
    const orders = [[...distancesM.keys()], applied?.order, offered?.order];
    checkOrders(
      orders.filter(order => order !== undefined),
      distancesM,
    );
  });
  fc.assert(property, { seed: 20270116 });
}

describe('optimizeOrder', () => {
  it('applies the nearest-neighbour order', () => {
    const { applied } = optimizeOrder(buildLineMatrix([0, 400, -150, 100]));

    expect(applied).toEqual({ order: [0, 3, 2, 1], savedDistanceM: 300 });
  });

  it('offers an order that is shorter still', () => {
    const { offered } = optimizeOrder(buildLineMatrix([0, 400, -150, 100]));

    expect(offered).toEqual({ order: [0, 2, 3, 1], savedDistanceM: 200 });
  });

  it('changes nothing when the nearest neighbour would lengthen the walk', () => {
    expect(optimizeOrder(buildLineMatrix([0, -150, 100, 400]))).toEqual({
      applied: null,
      offered: null,
    });
  });

  it('always keeps the first stop first', () => {
    checkEveryOptimization(orders => {
      expect(orders.filter(order => order[0] !== 0)).toEqual([]);
    });
  });

  it('always visits each stop once', () => {
    checkEveryOptimization((orders, distancesM) => {
      for (const order of orders) {
        expect([...order].sort((first, second) => first - second)).toEqual([
          ...distancesM.keys(),
        ]);
      }
    });
  });

  it('never lengthens the walk', () => {
    checkEveryOptimization((orders, distancesM) => {
      const walksM = orders.map(order =>
        calculateOrderDistanceM(order, distancesM),
      );

      expect(walksM).toEqual(
        [...walksM].sort((first, second) => second - first),
      );
    });
  });
});
