import { normalizeSearchText } from '../pubs/search';
import type { DrinkTemplate } from './drink';
import { formatTemplateLabel, isWater } from './drinkText';
import { WATER } from './measures';

const MAX_REPEAT_COUNT = 3;
const MAX_SUGGESTION_COUNT = 5;

/** Returns water, so that it is never scrolled out of view, then the latest distinct drinks. */
export function selectRepeatTemplates(
  drinksNewestFirst: DrinkTemplate[],
): DrinkTemplate[] {
  const templatesByLabel = new Map<string, DrinkTemplate>();
  for (const { type, name, volumeMl, abv } of drinksNewestFirst) {
    const template = { type, name, volumeMl, abv };
    const label = formatTemplateLabel(template).toLowerCase();
    if (!isWater(template) && !templatesByLabel.has(label)) {
      templatesByLabel.set(label, template);
    }
  }
  return [WATER, ...[...templatesByLabel.values()].slice(0, MAX_REPEAT_COUNT)];
}

/** Returns the templates whose name has a word that starts with `text`. */
export function suggestTemplates(
  templates: DrinkTemplate[],
  text: string,
): DrinkTemplate[] {
  const query = normalizeSearchText(text);
  if (query === '') {
    return [];
  }
  return templates
    .filter(({ name }) => ` ${normalizeSearchText(name)}`.includes(` ${query}`))
    .slice(0, MAX_SUGGESTION_COUNT);
}
