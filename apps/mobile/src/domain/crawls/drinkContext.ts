import { addHours } from 'date-fns/addHours';

import { listArrivedStops, type Crawl } from './crawl';
import { finishIdleCrawl } from './progress';

const FINAL_PUB_HOUR_COUNT = 3;

interface DrinkContext {
  crawlId: string;
  /** The last stop reached by the drink's time; null before the first arrival. */
  pubId: string | null;
  /** The drink's time is after the finish, so it counts only at `pubId`. */
  isAfterFinish: boolean;
}

export function getFinalPubDeadline(finishedAt: string): Date {
  return addHours(finishedAt, FINAL_PUB_HOUR_COUNT);
}

/** Finds the crawl and stop that a drink logged at `time` belongs to by default. */
export function findDrinkContext(
  crawls: Crawl[],
  time: Date,
): DrinkContext | null {
  const timestamp = time.toISOString();
  const [crawl] = crawls
    .filter(({ startedAt }) => startedAt !== null && startedAt <= timestamp)
    .sort(
      (first, second) =>
        Date.parse(second.startedAt ?? '') - Date.parse(first.startedAt ?? ''),
    );
  if (!crawl) {
    return null;
  }
  const pubId =
    listArrivedStops(crawl)
      .filter(stop => stop.arrivedAt <= timestamp)
      .at(-1)?.pubId ?? null;
  const { finishedAt } = finishIdleCrawl(crawl, time);
  const isAfterFinish = finishedAt !== null && timestamp > finishedAt;
  if (
    isAfterFinish &&
    (pubId === null || time > getFinalPubDeadline(finishedAt))
  ) {
    return null;
  }
  return { crawlId: crawl.id, pubId, isAfterFinish };
}

/** The `crawlId` to store on a drink, given the pub that the user finally chose. */
export function resolveDrinkCrawlId(
  context: DrinkContext | null,
  pubId: string | null,
): string | null {
  return context && (!context.isAfterFinish || pubId === context.pubId)
    ? context.crawlId
    : null;
}
