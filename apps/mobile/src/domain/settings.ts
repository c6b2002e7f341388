import { z } from 'zod';

import { DISTANCE_UNITS } from './formatting';
import { placeSchema } from './pubs/pub';

export const settingsSchema = z.object({
  ageConfirmed: z.boolean().default(false),
  locationExplained: z.boolean().default(false),
  radiusM: z.int().min(100).max(20_000).default(1500),
  /** The centre of Discover while no position is available. */
  town: placeSchema.nullable().default(null),
  distanceUnit: z.enum(DISTANCE_UNITS).default('km'),
  unitsDisplay: z.enum(['units', 'pints']).default('units'),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  /** A personal limit below the 14-unit guideline. */
  weeklyLimitUnits: z.int().min(1).max(13).nullable().default(null),
  syncDrinks: z.boolean().default(false),
  syncMarks: z.boolean().default(true),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
