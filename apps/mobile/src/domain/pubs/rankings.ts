import { formatCount } from '../formatting';
import type { Pub } from './pub';

export type RankingKind = 'trending' | 'gems' | 'popular';

interface RankingEntry {
  pub: Pub;
  weekSaves: number;
  weekCrawlAdds: number;
  totalSaves: number;
}

export interface Ranking {
  kind: RankingKind;
  scope: 'nearby' | 'uk';
  entries: RankingEntry[];
}

function formatFrequency(count: number): string {
  return count === 1 ? 'once' : formatCount(count, 'time');
}

/** Says why the entry is in its ranking. */
export function describeRankingEntry(
  kind: RankingKind,
  { weekSaves, weekCrawlAdds, totalSaves }: RankingEntry,
): string {
  switch (kind) {
    case 'trending':
      return weekSaves >= weekCrawlAdds
        ? `Saved ${formatFrequency(weekSaves)} this week`
        : `In ${formatCount(weekCrawlAdds, 'crawl')} this week`;
    case 'gems':
      return `Saved by just ${formatCount(totalSaves, 'person', 'people')}`;
    case 'popular':
      return `Saved by ${formatCount(totalSaves, 'person', 'people')}`;
  }
}
