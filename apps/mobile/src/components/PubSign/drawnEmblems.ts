import type { IconName } from '@fortawesome/fontawesome-svg-core';

import type { IconDefinition } from '../Icon';

/** An emblem that Font Awesome lacks. `IconName` lists only its own icons, hence the cast. */
function createEmblem(name: string, pathSegments: string[]): IconDefinition {
  return {
    prefix: 'fak',
    iconName: name as IconName,
    icon: [512, 512, [], '', pathSegments.join('')],
  };
}

export const oakEmblem = createEmblem('oak', [
  'M150 500Q222 470 222 392L196 346A70 70 0 0 1 96 322A80 80 0 0 1 66 172A82 82 0 0 1 170 68',
  'A94 94 0 0 1 342 68A82 82 0 0 1 446 172A80 80 0 0 1 416 322A70 70 0 0 1 316 346L290 392Q290 470 362 500Z',
]);

export const stagEmblem = createEmblem('stag', [
  'M256 512Q218 512 212 468L178 338Q96 340 66 262Q134 244 186 280L194 254Q0 200 14 36L44 36Q48 92 74 128',
  'L96 0L126 6L112 166Q136 184 166 196L178 88L208 92L208 212L236 228H276L304 212L304 92L334 88L346 196',
  'Q376 184 400 166L386 6L416 0L438 128Q464 92 468 36L498 36Q512 200 318 254L326 280Q378 244 446 262',
  'Q416 340 334 338L300 468Q294 512 256 512Z',
]);

export const swanEmblem = createEmblem('swan', [
  'M4 178L62 112A98 98 0 0 1 254 130Q254 190 190 256Q156 296 176 316Q196 330 224 296',
  'Q276 230 356 246Q446 262 508 196Q520 472 260 472H204Q62 472 62 350Q62 288 150 204',
  'Q192 162 190 128A34 34 0 0 0 128 118Q124 160 84 164Z',
]);

export const horseshoeEmblem = createEmblem('horseshoe', [
  'M62 28H188V76Q128 190 132 278A124 124 0 0 0 380 278Q384 190 324 76V28H450V84H422',
  'Q474 190 472 282A216 216 0 0 1 40 282Q38 190 90 84H62Z',
]);
