import { z } from 'zod';

import { drinkEntrySchema } from '../domain/drinks/drink';
import { pubMarkSchema } from '../domain/pubs/marks';
import { placeSchema, pubSchema } from '../domain/pubs/pub';

const pubsSchema = z.array(pubSchema);

/** A 204 has an empty body, unlike the 200 page of a captive portal. */
export const emptyBodySchema = z.literal('').transform(() => {});

export const pubListSchema = z.object({
  pubs: pubsSchema,
  totalCount: z.int(),
  unknownCount: z.int(),
});

export const searchResultsSchema = z.object({
  places: z.array(placeSchema),
  pubs: pubsSchema,
});

export const rankingSchema = z.object({
  pubs: z.array(
    pubSchema.extend({
      weekSaves: z.int(),
      weekCrawlAdds: z.int(),
      totalSaves: z.int(),
    }),
  ),
  scope: z.enum(['nearby', 'uk']),
});

const stepSchema = z.object({
  instruction: z.string(),
  distanceM: z.number(),
  pointIndex: z.int(),
});

export const routeSchema = z.object({
  legs: z.array(
    z.object({
      distanceM: z.number(),
      durationS: z.number(),
      polyline: z.string(),
      steps: z.array(stepSchema),
      isEstimate: z.boolean(),
    }),
  ),
});

export const matrixSchema = z.object({
  distancesM: z.array(z.array(z.number())),
  isEstimate: z.boolean(),
});

export const signInSchema = z.object({
  token: z.string().min(1),
  userId: z.string().min(1),
});

export const crawlPreviewSchema = z.object({
  id: z.string(),
  name: z.string(),
  date: z.iso.date(),
  startTime: z.iso.time({ precision: -1 }).nullable(),
  minutesPerStop: z.int(),
  /** Sorted by `position`. */
  stops: z.array(
    z.object({
      id: z.string(),
      pubId: z.string(),
      position: z.int(),
      pub: pubSchema,
    }),
  ),
  shareCode: z.string(),
  shareUrl: z.string(),
  /** The last UK date on which `shareCode` works. */
  codeValidUntil: z.iso.date(),
  /** Includes the owner. */
  memberCount: z.int(),
});
export type CrawlPreview = z.infer<typeof crawlPreviewSchema>;

export const sharedCrawlSchema = crawlPreviewSchema.extend({
  isOwner: z.boolean(),
  updatedAt: z.iso.datetime(),
  ownerStopId: z.string().nullable(),
  ownerStopUpdatedAt: z.iso.datetime().nullable(),
});
export type SharedCrawl = z.infer<typeof sharedCrawlSchema>;

export const crawlListSchema = z.object({ crawls: z.array(sharedCrawlSchema) });

const syncPageSchema = z.object({
  /** Every pub that `changes` refers to. */
  pubs: pubsSchema,
  /** `index` refers to the request's `changes`. */
  rejected: z.array(z.object({ index: z.int(), errorCode: z.string() })),
  cursor: z.string(),
  hasMore: z.boolean(),
});

export const markSyncPageSchema = syncPageSchema.extend({
  changes: z.array(
    pubMarkSchema.pick({
      pubId: true,
      favourite: true,
      wantToVisit: true,
      updatedAt: true,
    }),
  ),
});

export const drinkSyncPageSchema = syncPageSchema.extend({
  changes: z.array(
    drinkEntrySchema.pick({ id: true, updatedAt: true }).extend({
      /** Null for a deleted drink. */
      content: drinkEntrySchema
        .omit({ id: true, units: true, updatedAt: true })
        .nullable(),
    }),
  ),
});
export type DrinkChange = z.infer<
  typeof drinkSyncPageSchema
>['changes'][number];
