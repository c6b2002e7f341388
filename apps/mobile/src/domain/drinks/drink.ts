import { z } from 'zod';

import { countCodePoints } from '../strings';
import { calculateUnitTenths } from './units';

export const DRINK_TYPES = [
  'pint',
  'half',
  'craftAle',
  'cider',
  'wine',
  'spirit',
  'other',
] as const;

export type DrinkType = (typeof DRINK_TYPES)[number];

export const PINT_COUNTER_TYPES: DrinkType[] = [
  'pint',
  'half',
  'craftAle',
  'cider',
];

export const MAX_NOTES_LENGTH = 500;
const MAX_NAME_LENGTH = 100;
const MAX_VOLUME_ML = 2000;
const MAX_ABV = 80;

const VOLUME_MESSAGE = `Enter 1 to ${MAX_VOLUME_ML} ml`;
const ABV_MESSAGE = `Enter 0 to ${MAX_ABV}%`;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .refine(
      text => countCodePoints(text) <= maxLength,
      `Use up to ${maxLength} characters`,
    );
}

export const drinkEntrySchema = z.object({
  id: z.uuid(),
  type: z.enum(DRINK_TYPES),
  /** Empty when the user gave no name. */
  name: createTextSchema(MAX_NAME_LENGTH),
  volumeMl: z
    .number()
    .min(1, VOLUME_MESSAGE)
    .max(MAX_VOLUME_ML, VOLUME_MESSAGE)
    .int('Enter whole millilitres'),
  abv: z.number().min(0, ABV_MESSAGE).max(MAX_ABV, ABV_MESSAGE),
  /** Derived from `volumeMl` and `abv` on every write. */
  units: z.number(),
  rating: z.int().min(1).max(5).nullable(),
  notes: createTextSchema(MAX_NOTES_LENGTH).nullable(),
  pubId: z.string().nullable(),
  crawlId: z.uuid().nullable(),
  loggedAt: z.iso.datetime({ precision: 3 }),
  updatedAt: z.iso.datetime({ precision: 3 }),
});

export type DrinkEntry = z.infer<typeof drinkEntrySchema>;

export interface DrinkWithPubName extends DrinkEntry {
  pubName: string | null;
}

/** The fields of a drink that the user chooses. */
export type DrinkInput = Omit<
  DrinkEntry,
  'id' | 'units' | 'crawlId' | 'updatedAt'
>;

/** The fields that a repeat of a drink copies. */
export type DrinkTemplate = Pick<
  DrinkEntry,
  'type' | 'name' | 'volumeMl' | 'abv'
>;

export function buildDrinkEntry(fields: Omit<DrinkEntry, 'units'>): DrinkEntry {
  const unitTenths = calculateUnitTenths(fields.volumeMl, fields.abv);
  return { ...fields, units: unitTenths / 10 };
}
