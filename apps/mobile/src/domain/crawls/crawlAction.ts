import type { Crawl, CrawlStop } from './crawl';
import {
  addStop,
  insertStop,
  removeStop,
  reorderStops,
  replaceStop,
  updateDetails,
  type CrawlDetails,
} from './editing';
import {
  advanceCrawl,
  arriveAtStop,
  endCrawl,
  finishIdleCrawl,
  restoreProgress,
  setCurrentStop,
  setSharesProgress,
  skipStop,
  startCrawl,
} from './progress';
import type { PlannedStop } from './stops';

/** Every change that a user can make to an existing crawl, as serialisable data. */
export type CrawlAction =
  | { type: 'updateDetails'; details: Partial<CrawlDetails> }
  | { type: 'addStop'; stop: PlannedStop }
  | { type: 'insertStop'; stop: CrawlStop }
  | { type: 'removeStop'; stopId: string }
  | { type: 'replaceStop'; stopId: string; stop: PlannedStop }
  | { type: 'reorderStops'; stopIds: string[] }
  | { type: 'start'; sharesProgress: boolean }
  | { type: 'setSharesProgress'; sharesProgress: boolean }
  | { type: 'arrive'; stopId: string }
  | { type: 'skip'; stopId: string }
  | { type: 'advance' }
  | { type: 'setCurrentStop'; stopId: string }
  | { type: 'end' }
  | { type: 'finishIfIdle' }
  | { type: 'restoreProgress'; snapshot: Crawl }
  | { type: 'dismissDetachedNotice' };

/** @throws RuleError when the action breaks a rule. */
export function applyCrawlAction(
  crawl: Crawl,
  action: CrawlAction,
  now: Date,
): Crawl {
  switch (action.type) {
    case 'updateDetails':
      return updateDetails(crawl, action.details, now);
    case 'addStop':
      return addStop(crawl, action.stop, now);
    case 'insertStop':
      return insertStop(crawl, action.stop, now);
    case 'removeStop':
      return removeStop(crawl, action.stopId, now);
    case 'replaceStop':
      return replaceStop(crawl, action.stopId, action.stop, now);
    case 'reorderStops':
      return reorderStops(crawl, action.stopIds, now);
    case 'start':
      return startCrawl(crawl, action.sharesProgress, now);
    case 'setSharesProgress':
      return setSharesProgress(crawl, action.sharesProgress);
    case 'arrive':
      return arriveAtStop(crawl, action.stopId, now);
    case 'skip':
      return skipStop(crawl, action.stopId, now);
    case 'advance':
      return advanceCrawl(crawl, now);
    case 'setCurrentStop':
      return setCurrentStop(crawl, action.stopId, now);
    case 'end':
      return endCrawl(crawl, now);
    case 'finishIfIdle':
      return finishIdleCrawl(crawl, now);
    case 'restoreProgress':
      return restoreProgress(crawl, action.snapshot, now);
    case 'dismissDetachedNotice':
      return { ...crawl, isDetached: false };
  }
}
