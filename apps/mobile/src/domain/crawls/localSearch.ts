/** `distancesM[from][to]`, in metres. */
export type DistanceMatrix = readonly (readonly number[])[];

/** Row indexes of a `DistanceMatrix`, in walking order. */
export type Order = readonly number[];

/** Keeps floating-point error from counting as an improvement, which could loop forever. */
const MIN_GAIN_M = 0.001;
const MAX_SEGMENT_LENGTH = 3;

/** The walk is an open path, so a link past either of its ends has no length. */
export function getLinkDistanceM(
  distancesM: DistanceMatrix,
  from: number | undefined,
  to: number | undefined,
): number {
  return from === undefined || to === undefined
    ? 0
    : (distancesM[from]?.[to] ?? Infinity);
}

/** 2-opt: the first reversal of a segment that shortens the walk. */
function findShorterByReversal(
  order: Order,
  distancesM: DistanceMatrix,
): Order | null {
  for (let start = 1; start < order.length - 1; start += 1) {
    for (let end = start + 2; end <= order.length; end += 1) {
      const before = order[start - 1];
      const first = order[start];
      const last = order[end - 1];
      const removedM =
        getLinkDistanceM(distancesM, before, first) +
        getLinkDistanceM(distancesM, last, order[end]);
      const addedM =
        getLinkDistanceM(distancesM, before, last) +
        getLinkDistanceM(distancesM, first, order[end]);
      if (removedM - addedM > MIN_GAIN_M) {
        return [
          ...order.slice(0, start),
          ...order.slice(start, end).reverse(),
          ...order.slice(end),
        ];
      }
    }
  }
  return null;
}

/** The length that `segment` adds to `order` at `index`, apart from its own links. */
function calculateInsertionCostM(
  order: Order,
  segment: Order,
  index: number,
  distancesM: DistanceMatrix,
): number {
  const before = order[index - 1];
  return (
    getLinkDistanceM(distancesM, before, segment[0]) +
    getLinkDistanceM(distancesM, segment[segment.length - 1], order[index]) -
    getLinkDistanceM(distancesM, before, order[index])
  );
}

function moveSegment(
  order: Order,
  start: number,
  end: number,
  distancesM: DistanceMatrix,
): Order | null {
  const segment = order.slice(start, end);
  const rest = [...order.slice(0, start), ...order.slice(end)];
  const maxCostM =
    calculateInsertionCostM(rest, segment, start, distancesM) - MIN_GAIN_M;
  for (const movedSegment of [segment, [...segment].reverse()]) {
    for (let index = 1; index <= rest.length; index += 1) {
      if (
        calculateInsertionCostM(rest, movedSegment, index, distancesM) <
        maxCostM
      ) {
        return [...rest.slice(0, index), ...movedSegment, ...rest.slice(index)];
      }
    }
  }
  return null;
}

/** Or-opt: the first move of a short segment, in either direction, that shortens the walk. */
function findShorterByMove(
  order: Order,
  distancesM: DistanceMatrix,
): Order | null {
  for (let length = 1; length <= MAX_SEGMENT_LENGTH; length += 1) {
    for (let start = 1; start + length <= order.length; start += 1) {
      const shorterOrder = moveSegment(
        order,
        start,
        start + length,
        distancesM,
      );
      if (shorterOrder) {
        return shorterOrder;
      }
    }
  }
  return null;
}

/**
 * Applies 2-opt and Or-opt moves until none shortens the walk. The first stop
 * stays first. `distancesM` must be symmetric.
 */
export function improveOrder(order: Order, distancesM: DistanceMatrix): Order {
  const shorterOrder =
    findShorterByReversal(order, distancesM) ??
    findShorterByMove(order, distancesM);
  return shorterOrder ? improveOrder(shorterOrder, distancesM) : order;
}
