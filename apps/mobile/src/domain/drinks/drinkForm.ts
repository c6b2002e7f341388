import { z } from 'zod';

import { drinkEntrySchema, type DrinkInput } from './drink';
import { DEFAULT_VOLUMES_ML } from './measures';
import { calculateUnitTenths } from './units';

const fields = drinkEntrySchema.shape;

/** Accepts "568", "568 ml" and "1,000". "1.000" is ambiguous and refused. */
const volumeTextSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(text => text.replace(/ml\s*$/i, '').trim())
  .min(1, 'Enter the volume')
  .regex(/^-?(\d+|\d[, ]\d{3})(\.\d{0,2})?$/, 'Enter millilitres, like 568')
  .transform(text => Number(text.replace(/[, ]/, '')))
  .pipe(fields.volumeMl);

/** Accepts "4.5", "4,5", "4.5%" and "4.5% ABV". */
const abvTextSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(text => text.replace(/%?\s*(abv|vol)?\s*$/i, '').trim())
  .min(1, 'Enter the ABV')
  .regex(/^-?(\d+[.,]?|\d*[.,]\d{1,3})$/, 'Enter a number, like 4.5')
  .transform(text => Number(text.replace(',', '.')))
  .pipe(fields.abv);

/** `savedLoggedAt` stays valid, although a phone with a fast clock may have logged it. */
export function createDrinkFormSchema(
  getNow: () => Date,
  savedLoggedAt?: string,
) {
  return z.object({
    type: fields.type,
    name: z.string().trim().pipe(fields.name),
    volumeMl: volumeTextSchema,
    abv: abvTextSchema,
    rating: fields.rating,
    notes: z
      .string()
      .trim()
      .transform(text => (text === '' ? null : text))
      .pipe(fields.notes),
    loggedAt: fields.loggedAt.refine(
      loggedAt => loggedAt === savedLoggedAt || new Date(loggedAt) <= getNow(),
      "Choose a time that isn't in the future",
    ),
  });
}

type DrinkFormSchema = ReturnType<typeof createDrinkFormSchema>;
export type DrinkFormValues = z.input<DrinkFormSchema>;

export function createEmptyFormValues(now: Date): DrinkFormValues {
  return {
    type: 'pint',
    name: '',
    volumeMl: String(DEFAULT_VOLUMES_ML.pint),
    abv: '',
    rating: null,
    notes: '',
    loggedAt: now.toISOString(),
  };
}

export function getDrinkFormValues(drink: DrinkInput): DrinkFormValues {
  return {
    type: drink.type,
    name: drink.name,
    volumeMl: String(drink.volumeMl),
    abv: String(drink.abv),
    rating: drink.rating,
    notes: drink.notes ?? '',
    loggedAt: drink.loggedAt,
  };
}

/** Returns null until both texts are valid. */
export function calculateLiveUnitTenths(
  volumeText: string,
  abvText: string,
): number | null {
  const volumeMl = volumeTextSchema.safeParse(volumeText);
  const abv = abvTextSchema.safeParse(abvText);
  return volumeMl.success && abv.success
    ? calculateUnitTenths(volumeMl.data, abv.data)
    : null;
}
