import { buildPub } from '../../../testing/pubFactory';
import { describeRankingEntry } from './rankings';

describe('describeRankingEntry', () => {
  it.each([
    ['trending', 18, 2, 'Saved 18 times this week'],
    ['trending', 1, 0, 'Saved once this week'],
    ['trending', 0, 3, 'In 3 crawls this week'],
    ['gems', 0, 0, 'Saved by just 2 people'],
    ['popular', 0, 0, 'Saved by 2 people'],
  ] as const)(
    'describes %s with %d saves and %d crawl adds as "%s"',
    (kind, weekSaves, weekCrawlAdds, expected) => {
      const entry = {
        pub: buildPub(),
        weekSaves,
        weekCrawlAdds,
        totalSaves: 2,
      };

      expect(describeRankingEntry(kind, entry)).toBe(expected);
    },
  );
});
