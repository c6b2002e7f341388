import { z } from 'zod';

import { crawlSchema } from '../crawls/crawl';
import { drinkEntrySchema } from '../drinks/drink';
import { pubMarkSchema } from '../pubs/marks';
import { pubSchema } from '../pubs/pub';
import { settingsSchema } from '../settings';

export const EXPORT_FORMAT = 'ginnel-export';
export const EXPORT_VERSION = 1;

/** A crawl's plan and progress. Codes, members and owners belong to an account. */
export const exportedCrawlSchema = crawlSchema.pick({
  id: true,
  name: true,
  date: true,
  startTime: true,
  minutesPerStop: true,
  stops: true,
  createdAt: true,
  updatedAt: true,
  state: true,
  currentIndex: true,
  presentStopId: true,
  startedAt: true,
  lastActivityAt: true,
  finishedAt: true,
});

export const exportedMarkSchema = pubMarkSchema.omit({ synced: true });

/** Excludes the sync switches, so that an import never gives consent to upload. */
export const preferencesSchema = settingsSchema.pick({
  radiusM: true,
  distanceUnit: true,
  unitsDisplay: true,
  appearance: true,
  weeklyLimitUnits: true,
});

export const exportFileSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: z.iso.datetime(),
  preferences: preferencesSchema,
  drinks: z.array(drinkEntrySchema),
  crawls: z.array(exportedCrawlSchema),
  marks: z.array(exportedMarkSchema),
  pubs: z.array(pubSchema),
});

export type ExportFile = z.infer<typeof exportFileSchema>;
export type ExportedCrawl = z.infer<typeof exportedCrawlSchema>;
export type ExportedMark = z.infer<typeof exportedMarkSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;

export function listReferencedPubIds({
  drinks,
  crawls,
  marks,
}: Pick<ExportFile, 'drinks' | 'crawls' | 'marks'>): string[] {
  const records = [
    ...drinks,
    ...marks,
    ...crawls.flatMap(({ stops }) => stops),
  ];
  const pubIds = new Set(records.map(record => record.pubId));
  return [...pubIds].filter(pubId => pubId !== null).sort();
}
