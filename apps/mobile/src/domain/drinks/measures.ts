import type { DrinkTemplate, DrinkType } from './drink';
import { PINT_ML } from './units';

export const DEFAULT_VOLUMES_ML: Record<DrinkType, number> = {
  pint: PINT_ML,
  half: 284,
  craftAle: PINT_ML,
  cider: PINT_ML,
  wine: 175,
  spirit: 25,
  other: 330,
};

const BEER_VOLUMES_ML = [PINT_ML, 379, 284, 189, 330, 440, 500];

export const COMMON_VOLUMES_ML: Record<DrinkType, number[]> = {
  pint: BEER_VOLUMES_ML,
  half: BEER_VOLUMES_ML,
  craftAle: BEER_VOLUMES_ML,
  cider: BEER_VOLUMES_ML,
  wine: [125, 175, 250],
  spirit: [25, 35, 50, 70],
  other: [125, 250, 330, 440, PINT_ML],
};

export const WATER: DrinkTemplate = {
  type: 'other',
  name: 'Water',
  volumeMl: PINT_ML,
  abv: 0,
};
