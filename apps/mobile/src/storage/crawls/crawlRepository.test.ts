import {
  buildCrawl,
  buildCrawlId,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { createPhoneWithCrawls } from '../../../testing/crawlPhone';
import { addDrink } from '../../../testing/phoneActions';
import { drinks } from '../drinks/tables';
import { changeCrawlId, listCrawls } from './crawlRepository';

describe('changeCrawlId', () => {
  const crawl = walkCrawl(buildCrawl(), 1);
  const newCrawlId = buildCrawlId(2);

  it('keeps the stops and the progress', async () => {
    const { database } = await createPhoneWithCrawls([crawl]);

    await changeCrawlId(database, crawl.id, newCrawlId);

    expect(await listCrawls(database)).toEqual([{ ...crawl, id: newCrawlId }]);
  });

  it("keeps the crawl's drinks", async () => {
    const phone = await createPhoneWithCrawls([crawl]);
    await addDrink(phone, { loggedAt: '2027-01-16T19:45:00.000Z' });

    await changeCrawlId(phone.database, crawl.id, newCrawlId);

    expect(await phone.database.select().from(drinks)).toMatchObject([
      { crawlId: newCrawlId },
    ]);
  });
});
