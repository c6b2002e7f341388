import {
  buildCrawl,
  buildCrawlId,
  buildSharedCrawl,
  walkCrawl,
} from '../../../testing/crawlFactory';
import { buildMark } from '../../../testing/pubFactory';
import type { PubMark } from '../pubs/marks';
import { DEFAULT_SETTINGS } from '../settings';
import { mergeCrawls, mergeMarks, mergePreferences } from './merge';

const EARLIER = '2027-01-10T12:00:00.000Z';
const LATER = '2027-01-11T12:00:00.000Z';

function buildSave(updatedAt: string, overrides: Partial<PubMark>): PubMark {
  return buildMark({ updatedAt, saveUpdatedAt: updatedAt, ...overrides });
}

describe('mergeMarks', () => {
  it('queues an imported save for upload', () => {
    const imported = buildSave(EARLIER, { favourite: true });

    expect(mergeMarks([imported], {})).toEqual([
      { ...imported, synced: false },
    ]);
  });

  it('does not queue a pub that was only visited', () => {
    const imported = buildMark({ visited: true });

    expect(mergeMarks([imported], {})).toEqual([{ ...imported, synced: true }]);
  });

  it('keeps a newer local removal', () => {
    const imported = buildSave(EARLIER, { favourite: true });
    const local = buildSave(LATER, { favourite: false });

    expect(mergeMarks([imported], { [local.pubId]: local })).toEqual([]);
  });

  it('adds the visit to a save that sync delivered first', () => {
    const imported = buildSave(LATER, {
      favourite: true,
      visited: true,
      visitedAt: EARLIER,
    });
    const local = buildSave(LATER, { favourite: true });

    expect(mergeMarks([imported], { [local.pubId]: local })).toEqual([
      imported,
    ]);
  });

  it('does not restore a visit that was removed later', () => {
    const imported = buildMark({ visited: true, updatedAt: EARLIER });
    const local = buildMark({ visited: false, updatedAt: LATER });

    expect(mergeMarks([imported], { [local.pubId]: local })).toEqual([]);
  });
});

describe('mergeCrawls', () => {
  it('turns a shared crawl into an unshared draft', () => {
    expect(mergeCrawls([buildSharedCrawl()], [])).toEqual([buildCrawl()]);
  });

  it('keeps a newer local plan', () => {
    const imported = buildCrawl({ updatedAt: EARLIER });

    expect(mergeCrawls([imported], [buildCrawl({ updatedAt: LATER })])).toEqual(
      [],
    );
  });

  it('takes progress made on the same plan', () => {
    const imported = walkCrawl(buildCrawl(), 3);

    expect(mergeCrawls([imported], [buildCrawl()])).toEqual([imported]);
  });

  it('leaves a locally shared crawl to the server', () => {
    const imported = buildCrawl({ updatedAt: LATER });

    expect(mergeCrawls([imported], [buildSharedCrawl()])).toEqual([]);
  });

  it('finishes an imported crawl while another is active', () => {
    const local = walkCrawl(buildCrawl({ id: buildCrawlId(2) }));

    const crawls = mergeCrawls([walkCrawl(buildCrawl())], [local]);

    expect(crawls).toMatchObject([{ state: 'finished' }]);
  });
});

describe('mergePreferences', () => {
  it('changes only the preferences that are at their default', () => {
    const imported = {
      ...DEFAULT_SETTINGS,
      radiusM: 3000,
      weeklyLimitUnits: 10,
    };
    const local = { ...DEFAULT_SETTINGS, radiusM: 500 };

    expect(mergePreferences(imported, local)).toEqual({ weeklyLimitUnits: 10 });
  });
});
