import {
  buildCrawl,
  buildCrawlId,
  buildPlannedStop,
  buildSharedCrawl,
  buildStopId,
  CRAWL_START,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { createPhoneWithCrawls } from '../../../testing/crawlPhone';
import { restartPhone, type Phone } from '../../../testing/phone';
import type { CrawlAction } from '../../domain/crawls/crawlAction';
import { markCrawlDeleted } from '../../domain/crawls/lifecycle';
import {
  findActiveCrawl,
  findCrawl,
} from '../../storage/crawls/crawlRepository';
import { crawlsApi } from './crawlsApi';

function sendAction(phone: Phone, action: CrawlAction) {
  return phone.dispatch(
    crawlsApi.endpoints.changeCrawl.initiate({
      crawlId: buildCrawlId(1),
      action,
    }),
  );
}

it('refuses a second active crawl and stores nothing', async () => {
  const phone = await createPhoneWithCrawls([
    buildCrawl(),
    walkCrawl(buildCrawl({ id: buildCrawlId(2), name: 'Quiz circuit' })),
  ]);

  const { error } = await sendAction(phone, {
    type: 'start',
    sharesProgress: false,
  });

  expect(error?.message).toBe('End Quiz circuit first');
  expect(await findCrawl(phone.database, buildCrawlId(1))).toEqual(
    buildCrawl(),
  );
});

it('keeps both of two simultaneous additions', async () => {
  const phone = await createPhoneWithCrawls([buildCrawl()]);

  await Promise.all(
    [4, 5].map(pubNumber =>
      sendAction(phone, { type: 'addStop', stop: buildPlannedStop(pubNumber) }),
    ),
  );

  expect(
    (await findCrawl(phone.database, buildCrawlId(1)))?.stops,
  ).toHaveLength(5);
});

it('keeps progress through a restart', async () => {
  const phone = await createPhoneWithCrawls([walkCrawl(buildCrawl())]);
  const { data: expected } = await sendAction(phone, {
    type: 'arrive',
    stopId: buildStopId(1),
  });

  const { database } = await restartPhone(phone);

  expect(await findActiveCrawl(database)).toEqual(expected);
});

it('refuses a change to a crawl whose deletion is queued', async () => {
  const phone = await createPhoneWithCrawls([
    markCrawlDeleted(buildSharedCrawl(), CRAWL_START),
  ]);

  const { error } = await sendAction(phone, {
    type: 'start',
    sharesProgress: false,
  });

  expect(error?.message).toBe('This crawl has been deleted');
});
