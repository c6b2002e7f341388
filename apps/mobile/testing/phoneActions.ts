import type { FaultyHttp } from '../dev/fakeApi/faultyHttp';
import type { Crawl } from '../src/domain/crawls/crawl';
import type { CrawlAction } from '../src/domain/crawls/crawlAction';
import type { DrinkEntry, DrinkInput } from '../src/domain/drinks/drink';
import type { MarkChanges } from '../src/domain/pubs/marks';
import { saveCrawl } from '../src/storage/crawls/crawlRepository';
import type { Database } from '../src/storage/database';
import type { SyncCollection } from '../src/storage/sync/cursors';
import { crawlsApi } from '../src/store/crawls/crawlsApi';
import { drinksApi } from '../src/store/drinks/drinksApi';
import { marksApi } from '../src/store/pubs/marksApi';
import { sharingApi } from '../src/store/sync/sharingApi';
import { syncApi } from '../src/store/sync/syncApi';
import type { AppDispatch } from '../src/store/types';
import { buildDrink } from './drinkFactory';

interface Dispatcher {
  dispatch: AppDispatch;
}

const drinkEndpoints = drinksApi.endpoints;

export function addDrink(
  { dispatch }: Dispatcher,
  fields?: Partial<DrinkInput>,
) {
  return dispatch(
    drinkEndpoints.addDrink.initiate(buildDrink(fields)),
  ).unwrap();
}

export function updateDrink(
  { dispatch }: Dispatcher,
  drink: DrinkEntry,
  fields: Partial<DrinkInput>,
) {
  const input = { ...drink, ...fields };
  return dispatch(
    drinkEndpoints.updateDrink.initiate({ drink, input }),
  ).unwrap();
}

export function deleteDrink({ dispatch }: Dispatcher, { id }: DrinkEntry) {
  return dispatch(drinkEndpoints.deleteDrink.initiate(id)).unwrap();
}

export function restoreDrink({ dispatch }: Dispatcher, drink: DrinkEntry) {
  return dispatch(drinkEndpoints.restoreDrink.initiate(drink)).unwrap();
}

export function updateMark(
  { dispatch }: Dispatcher,
  changes: MarkChanges,
  pubId = 'node/1',
) {
  return dispatch(
    marksApi.endpoints.updateMark.initiate({ pubId, changes }),
  ).unwrap();
}

export function setSyncEnabled(
  { dispatch }: Dispatcher,
  collection: SyncCollection,
  isEnabled: boolean,
) {
  return dispatch(
    syncApi.endpoints.setSyncEnabled.initiate({ collection, isEnabled }),
  ).unwrap();
}

export async function saveAndShareCrawl(
  phone: Dispatcher & { database: Database },
  crawl: Crawl,
) {
  await saveCrawl(phone.database, crawl);
  return shareCrawl(phone, crawl);
}

export function shareCrawl({ dispatch }: Dispatcher, { id }: Crawl) {
  return dispatch(sharingApi.endpoints.shareCrawl.initiate(id)).unwrap();
}

export function joinCrawl({ dispatch }: Dispatcher, { shareCode }: Crawl) {
  return dispatch(
    sharingApi.endpoints.joinCrawl.initiate(String(shareCode)),
  ).unwrap();
}

export function changeCrawl(
  { dispatch }: Dispatcher,
  { id }: Crawl,
  action: CrawlAction,
) {
  return dispatch(
    crawlsApi.endpoints.changeCrawl.initiate({ crawlId: id, action }),
  ).unwrap();
}

export function renameCrawl(phone: Dispatcher, crawl: Crawl, name: string) {
  return changeCrawl(phone, crawl, {
    type: 'updateDetails',
    details: { name },
  });
}

export function removeCrawl({ dispatch }: Dispatcher, { id }: Crawl) {
  return dispatch(crawlsApi.endpoints.removeCrawl.initiate(id)).unwrap();
}

/** The method and path of each request that the phone has sent. */
export function listRequestedRoutes({
  services,
}: {
  services: { http: FaultyHttp };
}): string[] {
  return services.http.requests.map(request => request.route);
}
