import { buildDrink } from '../../../testing/drinkFactory';
import {
  calculateLiveUnitTenths,
  createDrinkFormSchema,
  getDrinkFormValues,
  type DrinkFormValues,
} from './drinkForm';

const NOW = '2027-04-10T12:00:00.000Z';
const schema = createDrinkFormSchema(() => new Date(NOW));

function parseForm(values: Partial<DrinkFormValues>) {
  return schema.safeParse({ ...getDrinkFormValues(buildDrink()), ...values });
}

describe('drink form schema', () => {
  it.each(['4.5', '4,5', '4.5%', ' 4.50 % ', '4.5% ABV', '４．５％'])(
    'reads the ABV %j as 4.5',
    abv => {
      expect(parseForm({ abv }).data?.abv).toBe(4.5);
    },
  );

  it.each([
    ['568', 568],
    [' 568 ML ', 568],
    ['568.0', 568],
    ['1,000', 1000],
    ['2000ml', 2000],
  ])('reads the volume %j as %i ml', (volumeMl, expected) => {
    expect(parseForm({ volumeMl }).data?.volumeMl).toBe(expected);
  });

  it.each([
    ['abv', '', 'Enter the ABV'],
    ['abv', '81%', 'Enter 0 to 80%'],
    ['abv', '-1', 'Enter 0 to 80%'],
    ['abv', '4.5.1', 'Enter a number, like 4.5'],
    ['abv', '1e1', 'Enter a number, like 4.5'],
    ['volumeMl', '', 'Enter the volume'],
    ['volumeMl', '0', 'Enter 1 to 2000 ml'],
    ['volumeMl', '2001', 'Enter 1 to 2000 ml'],
    ['volumeMl', '56.8', 'Enter whole millilitres'],
    ['volumeMl', '1.000', 'Enter millilitres, like 568'],
    ['volumeMl', '33cl', 'Enter millilitres, like 568'],
    [
      'loggedAt',
      '2027-04-10T12:01:00.000Z',
      "Choose a time that isn't in the future",
    ],
  ])('refuses %s %j with %j', (field, value, message) => {
    const { error } = parseForm({ [field]: value });

    expect(error?.issues[0]).toMatchObject({ path: [field], message });
  });

  it('accepts notes of 500 emoji', () => {
    expect(parseForm({ notes: '🍺'.repeat(500) }).success).toBe(true);
  });

  it('refuses notes of 501 characters', () => {
    const { error } = parseForm({ notes: 'a'.repeat(501) });

    expect(error?.issues[0]?.message).toBe('Use up to 500 characters');
  });

  it('stores blank notes as null', () => {
    expect(parseForm({ notes: ' \n' }).data?.notes).toBeNull();
  });

  it('accepts a drink without a name', () => {
    expect(parseForm({ name: ' ' }).data?.name).toBe('');
  });

  it('accepts the unchanged time of a drink from a fast clock', () => {
    const drink = buildDrink({ loggedAt: '2027-04-10T13:00:00.000Z' });
    const editSchema = createDrinkFormSchema(
      () => new Date(NOW),
      drink.loggedAt,
    );

    expect(editSchema.safeParse(getDrinkFormValues(drink)).success).toBe(true);
  });

  it('keeps a winter time when the notes are edited in summer time', () => {
    const loggedAt = '2027-03-27T21:15:00.000Z';
    const values = getDrinkFormValues(buildDrink({ loggedAt }));

    const drink = schema.parse({ ...values, notes: 'Citrus' });

    expect(drink.loggedAt).toBe(loggedAt);
  });
});

describe('calculateLiveUnitTenths', () => {
  it.each(['4.5', '4,5', '4.5%'])('gives 26 tenths for a pint at %j', abv => {
    expect(calculateLiveUnitTenths('568', abv)).toBe(26);
  });

  it('keeps a figure while a decimal is half typed', () => {
    expect(calculateLiveUnitTenths('568', '4.')).toBe(23);
  });

  it('gives no figure without an ABV', () => {
    expect(calculateLiveUnitTenths('568', '')).toBeNull();
  });
});
