import type { DrinkTemplate, DrinkType } from './drink';
import { PINT_ML } from './units';

export const DRINK_TYPE_LABELS: Record<DrinkType, string> = {
  pint: 'Pint',
  half: 'Half',
  craftAle: 'Craft ale',
  cider: 'Cider',
  wine: 'Wine',
  spirit: 'Spirit',
  other: 'Other',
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

export function formatDrinkTitle({ name, type }: DrinkTemplate): string {
  if (name !== '') {
    return name;
  }
  return type === 'pint' || type === 'half' ? 'Beer' : DRINK_TYPE_LABELS[type];
}

export function isWater({ type, abv, name }: DrinkTemplate): boolean {
  return type === 'other' && abv === 0 && name.toLowerCase() === 'water';
}

/** "Pale ale, pint" */
export function formatTemplateLabel(template: DrinkTemplate): string {
  const title = formatDrinkTitle(template);
  const measure = formatMeasure(template.volumeMl).toLowerCase();
  return isWater(template) ? title : `${title}, ${measure}`;
}

/** "Pint · 4.5%" */
export function formatServing({ volumeMl, abv }: DrinkTemplate): string {
  return `${formatMeasure(volumeMl)} · ${abv}%`;
}

/** 4.25 is "4.3". */
export function formatRating(averageRating: number): string {
  return (Math.round(averageRating * 10) / 10).toFixed(1);
}
