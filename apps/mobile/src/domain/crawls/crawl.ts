import { z } from 'zod';

import type { Pub } from '../pubs/pub';
import { countCodePoints } from '../strings';

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 15;
const MAX_CRAWL_NAME_LENGTH = 60;
export const DEFAULT_MINUTES_PER_STOP = 45;
export const DEFAULT_START_TIME = '19:00';

const timestampSchema = z.iso.datetime();

export const crawlNameSchema = z
  .string()
  .trim()
  .min(1, 'Give your crawl a name')
  .refine(
    name => countCodePoints(name) <= MAX_CRAWL_NAME_LENGTH,
    `Keep the name to ${MAX_CRAWL_NAME_LENGTH} characters`,
  );

const crawlStopSchema = z.object({
  id: z.uuid(),
  pubId: z.string().min(1),
  position: z.int().nonnegative(),
  status: z.enum(['pending', 'arrived', 'skipped']),
  arrivedAt: timestampSchema.nullable(),
});

export const crawlSchema = z.object({
  id: z.uuid(),
  name: crawlNameSchema,
  /** UK calendar date. */
  date: z.iso.date(),
  /** UK wall-clock time of the arrival at the first stop, as HH:mm. */
  startTime: z.iso.time({ precision: -1 }).nullable(),
  minutesPerStop: z.int().min(5).max(240),
  /** In walking order: `stops[index].position` equals `index`. */
  stops: z.array(crawlStopSchema).max(MAX_STOP_COUNT),
  createdAt: timestampSchema,
  /** Time of the last plan edit. Progress leaves it unchanged. */
  updatedAt: timestampSchema,

  state: z.enum(['draft', 'shared', 'active', 'finished']),
  /** Index of the stop that the user is heading for. */
  currentIndex: z.int().nonnegative(),
  /** The stop that the user is in, between Arrived and Next. */
  presentStopId: z.uuid().nullable(),
  startedAt: timestampSchema.nullable(),
  lastActivityAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),

  role: z.enum(['owner', 'member']),
  ownerId: z.string().nullable(),
  /** Non-null exactly while the crawl exists on the server. */
  shareCode: z.string().nullable(),
  shareUrl: z.string().nullable(),
  /** The last UK date on which `shareCode` works. */
  codeValidUntil: z.iso.date().nullable(),
  /** Includes the owner. */
  memberCount: z.int().nonnegative(),
  /** The owner deleted the shared crawl and the notice is not yet dismissed. */
  isDetached: z.boolean(),
  /** The owner's consent to upload `ownerStopId`. */
  sharesProgress: z.boolean(),
  ownerStopId: z.uuid().nullable(),
  ownerStopReachedAt: timestampSchema.nullable(),

  /** False while a plan edit, deletion or departure awaits upload. */
  synced: z.boolean(),
  /** False while `ownerStopId` awaits upload. */
  progressSynced: z.boolean(),
  deletedAt: timestampSchema.nullable(),
});

export type Crawl = z.infer<typeof crawlSchema>;
export type CrawlState = Crawl['state'];
export type CrawlStop = z.infer<typeof crawlStopSchema>;
export type StopStatus = CrawlStop['status'];

export interface StopWithPub extends CrawlStop {
  pub: Pub;
}

/** A crawl whose stops may carry more fields. */
export type CrawlOf<Stop extends CrawlStop> = Omit<Crawl, 'stops'> & {
  stops: Stop[];
};

export type CrawlWithPubs = CrawlOf<StopWithPub>;

/** The sharing and outbox fields of a crawl that the server does not hold. */
export const UNSHARED_FIELDS = {
  role: 'owner',
  ownerId: null,
  shareCode: null,
  shareUrl: null,
  codeValidUntil: null,
  memberCount: 0,
  isDetached: false,
  sharesProgress: false,
  ownerStopId: null,
  ownerStopReachedAt: null,
  synced: true,
  progressSynced: true,
  deletedAt: null,
} satisfies Partial<Crawl>;

export function getCurrentStop<Stop extends CrawlStop>(
  crawl: CrawlOf<Stop>,
): Stop | undefined {
  return crawl.stops[crawl.currentIndex];
}

export function findStop<Stop extends CrawlStop>(
  crawl: CrawlOf<Stop>,
  stopId: string | null,
): Stop | undefined {
  return crawl.stops.find(stop => stop.id === stopId);
}

/** In order of arrival, which a reorder can make differ from the order of positions. */
export function listArrivedStops<Stop extends CrawlStop>(
  crawl: CrawlOf<Stop>,
): (Stop & { arrivedAt: string })[] {
  return crawl.stops
    .flatMap(stop =>
      stop.arrivedAt === null ? [] : [{ ...stop, arrivedAt: stop.arrivedAt }],
    )
    .sort(
      (first, second) =>
        Date.parse(first.arrivedAt) - Date.parse(second.arrivedAt),
    );
}

/** Each stop's status by position, with the stop that an active crawl is heading for as `current`. */
export function listStopStatuses(crawl: Crawl): (StopStatus | 'current')[] {
  return crawl.stops.map(({ position, status }) =>
    crawl.state === 'active' && position === crawl.currentIndex
      ? 'current'
      : status,
  );
}

export function hasPub(crawl: Crawl, pubId: string): boolean {
  return crawl.stops.some(stop => stop.pubId === pubId);
}

export function hasEnoughStops(crawl: Crawl): boolean {
  return crawl.stops.length >= MIN_STOP_COUNT;
}

export function isEditable(crawl: Crawl): boolean {
  return crawl.role === 'owner' && crawl.state !== 'finished';
}

/** The rules between fields that `crawlSchema` leaves out, for a crawl read from a file. */
export function hasConsistentStops({
  stops,
  state,
  currentIndex,
}: Pick<Crawl, 'stops' | 'state' | 'currentIndex'>): boolean {
  return (
    stops.every((stop, index) => stop.position === index) &&
    new Set(stops.map(stop => stop.id)).size === stops.length &&
    new Set(stops.map(stop => stop.pubId)).size === stops.length &&
    currentIndex < Math.max(1, stops.length) &&
    (state !== 'active' || stops[currentIndex]?.status === 'pending')
  );
}
