import type { DrinkTemplate, DrinkType } from './drink';
import { ALCOHOL_FREE_MAX_ABV, PINT_ML } from './units';

export const DRINK_TYPE_LABELS: Record<DrinkType, string> = {
  pint: 'Pint',
  half: 'Half',
  craftAle: 'Craft ale',
  cider: 'Cider',
  wine: 'Wine',
  spirit: 'Spirit',
  other: 'Other',
};

const UNNAMED_DRINK_TITLES: Record<DrinkType, string> = {
  ...DRINK_TYPE_LABELS,
  pint: 'Beer',
  half: 'Beer',
  other: 'Drink',
};

const MEASURE_LABELS = new Map([
  [189, 'Third'],
  [284, 'Half'],
  [379, 'Two-thirds'],
  [PINT_ML, 'Pint'],
]);

/** "Pint", "Two-thirds" or "175 ml" */
export function formatMeasure(volumeMl: number): string {
  return MEASURE_LABELS.get(volumeMl) ?? `${volumeMl} ml`;
}

export function formatDrinkTitle({ name, type, abv }: DrinkTemplate): string {
  if (name !== '') {
    return name;
  }
  const title = UNNAMED_DRINK_TITLES[type];
  return abv <= ALCOHOL_FREE_MAX_ABV
    ? `Alcohol-free ${title.toLowerCase()}`
    : title;
}

export function isWater({ type, abv, name }: DrinkTemplate): boolean {
  return type === 'other' && abv === 0 && name.toLowerCase() === 'water';
}

/** "Stout, pint", or "Stout, pint, 0%" for the alcohol-free drink of that name. */
export function formatTemplateLabel(template: DrinkTemplate): string {
  const { name, volumeMl, abv } = template;
  if (isWater(template)) {
    return name;
  }
  const label = `${formatDrinkTitle(template)}, ${formatMeasure(volumeMl).toLowerCase()}`;
  return name !== '' && abv <= ALCOHOL_FREE_MAX_ABV
    ? `${label}, ${abv}%`
    : label;
}

/** "Pint · 4.5%" */
export function formatServing({ volumeMl, abv }: DrinkTemplate): string {
  return `${formatMeasure(volumeMl)} · ${abv}%`;
}

/** 4.25 is "4.3". */
export function formatRating(averageRating: number): string {
  return (Math.round(averageRating * 10) / 10).toFixed(1);
}
