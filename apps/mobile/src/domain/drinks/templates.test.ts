import { buildDrink } from '../../../testing/drinkFactory';
import { formatTemplateLabel } from './drinkText';
import { WATER } from './measures';
import { selectRepeatTemplates, suggestTemplates } from './templates';

describe('selectRepeatTemplates', () => {
  it('offers water when the log is empty', () => {
    expect(selectRepeatTemplates([])).toEqual([WATER]);
  });

  it('lists each recent drink once, after water', () => {
    const templates = selectRepeatTemplates([
      buildDrink(WATER),
      buildDrink({ name: 'Stout' }),
      buildDrink({ name: 'stout' }),
      buildDrink({ name: '', type: 'wine', volumeMl: 175 }),
    ]);

    expect(templates.map(formatTemplateLabel)).toEqual([
      'Water',
      'Stout, pint',
      'Wine, 175 ml',
    ]);
  });

  it.each([
    ['Stout', ['Water', 'Stout, pint, 0%', 'Stout, pint']],
    ['', ['Water', 'Alcohol-free beer, pint', 'Beer, pint']],
  ])('lists the alcohol-free version of %j separately', (name, expected) => {
    const drinks = [buildDrink({ name, abv: 0 }), buildDrink({ name })];

    expect(selectRepeatTemplates(drinks).map(formatTemplateLabel)).toEqual(
      expected,
    );
  });

  it('copies no rating, notes or pub', () => {
    const drink = buildDrink({ rating: 5, notes: 'Dry', pubId: 'node/1' });

    const template = selectRepeatTemplates([drink]).at(-1);

    expect(template).toEqual({
      type: 'pint',
      name: 'Pale ale',
      volumeMl: 568,
      abv: 4.5,
    });
  });
});

describe('suggestTemplates', () => {
  const templates = ['Pale ale', 'Rosé', 'Taylor’s Landlord'].map(name =>
    buildDrink({ name }),
  );

  it.each([
    ['ALE', ['Pale ale']],
    ['rose', ['Rosé']],
    ["taylor's", ['Taylor’s Landlord']],
    ['lord', []],
    [' ', []],
  ])('matches %j to %j', (text, expected) => {
    const names = suggestTemplates(templates, text).map(({ name }) => name);

    expect(names).toEqual(expected);
  });
});
