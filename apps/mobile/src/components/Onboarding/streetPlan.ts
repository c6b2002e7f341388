/** An invented town: a street grid bent by sine waves, on a square canvas. */

export const CANVAS_SIZE = 720;

const BLOCK_SIZE = 38;
const MAX_GRID_INDEX = 11;
const MAIN_ROAD_INTERVAL = 5;

/** Column and row, counted from the centre of the canvas. */
export type Junction = readonly [column: number, row: number];

const PARK_BLOCKS: Junction[] = [
  [0, -4],
  [1, -4],
  [1, -3],
  [-5, 1],
  [-4, 1],
];

const GRID_INDEXES = Array.from(
  { length: 2 * MAX_GRID_INDEX + 1 },
  (_, index) => index - MAX_GRID_INDEX,
);

export function getJunctionPoint([column, row]: Junction) {
  const offsetX =
    15 * Math.sin(row * 0.55 + column * 0.3) + 5 * Math.sin(column * 1.9);
  const offsetY =
    17 * Math.sin(column * 0.5 - row * 0.25) + 6 * Math.sin(row * 2.1);
  return {
    x: Math.round(CANVAS_SIZE / 2 + column * BLOCK_SIZE + offsetX),
    y: Math.round(CANVAS_SIZE / 2 + row * BLOCK_SIZE + offsetY),
  };
}

export function buildPath(junctions: readonly Junction[]): string {
  const points = junctions.map(getJunctionPoint);
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/** Leaves out about a third of the side streets, so that blocks vary in size. */
function hasSideStreet(first: number, second: number): boolean {
  return Math.sin(first * 12.9 + second * second * 7.3 + second) > -0.45;
}

function buildSideStreets(column: number, row: number): string {
  const start: Junction = [column, row];
  const eastward = buildPath([start, [column + 1, row]]);
  const southward = buildPath([start, [column, row + 1]]);
  return (
    (hasSideStreet(column, row) ? eastward : '') +
    (hasSideStreet(row, column) ? southward : '')
  );
}

function buildMainRoads(index: number): string {
  const eastward = buildPath(GRID_INDEXES.map(column => [column, index + 1]));
  const southward = buildPath(GRID_INDEXES.map(row => [index + 2, row]));
  return eastward + southward;
}

function buildBlockOutline([column, row]: Junction): string {
  return buildPath([
    [column, row],
    [column + 1, row],
    [column + 1, row + 1],
    [column, row + 1],
  ]);
}

export const SIDE_STREETS_PATH = GRID_INDEXES.flatMap(column =>
  GRID_INDEXES.map(row => buildSideStreets(column, row)),
).join('');

export const MAIN_ROADS_PATH = GRID_INDEXES.filter(
  index => index % MAIN_ROAD_INTERVAL === 0,
)
  .map(buildMainRoads)
  .join('');

export const RIVER_PATH = buildPath(
  GRID_INDEXES.map(column => [column, 3.9 - column * 0.1]),
);

export const PARKS_PATH = PARK_BLOCKS.map(buildBlockOutline).join('');
