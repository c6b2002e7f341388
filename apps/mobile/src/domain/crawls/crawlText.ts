import {
  formatCount,
  formatDistance,
  formatDuration,
  type DistanceUnit,
} from '../formatting';
import {
  formatRelativeDate,
  formatUkDate,
  formatUkTime,
  type UkDate,
} from '../ukTime';
import {
  listArrivedStops,
  type Crawl,
  type CrawlStop,
  type CrawlWithPubs,
} from './crawl';
import type { Walk } from './leg';
import { getDisplayDate } from './lifecycle';
import { findGroupStop } from './sharing';

export function formatProgress(crawl: Crawl): string {
  return `Stop ${crawl.currentIndex + 1} of ${crawl.stops.length}`;
}

export function formatReachedStops(crawl: Crawl): string {
  return `${listArrivedStops(crawl).length} of ${formatCount(crawl.stops.length, 'stop')} reached`;
}

/** Undefined for a stop that is still ahead. */
export function formatStopOutcome(
  crawl: Crawl,
  { status, arrivedAt, position }: CrawlStop,
): string | undefined {
  if (arrivedAt !== null) {
    return `Arrived ${formatUkTime(arrivedAt)}`;
  }
  if (status === 'skipped') {
    return 'Skipped';
  }
  if (crawl.state === 'finished') {
    return 'Not reached';
  }
  return position < crawl.currentIndex ? 'Passed' : undefined;
}

/** "360 m · 5 min", with " · straight line" for an estimate. */
export function formatLeg(leg: Walk, unit: DistanceUnit): string {
  const text = `${formatDistance(leg.distanceM, unit)} · ${formatDuration(leg.durationS)}`;
  return leg.isEstimate ? `${text} · straight line` : text;
}

/** "1.4 km · 18 min walking", after "About" for an estimate. */
export function formatTotalWalk(walk: Walk, unit: DistanceUnit): string {
  const text = `${formatDistance(walk.distanceM, unit)} · ${formatDuration(walk.durationS)} walking`;
  return walk.isEstimate ? `About ${text}` : text;
}

/** "Sat 16 Jan · 5 stops · 1.4 km · 8 going" */
export function formatCrawlOverview(
  crawl: Crawl,
  walk: Walk,
  today: UkDate,
  unit: DistanceUnit,
): string {
  const parts = [formatRelativeDate(getDisplayDate(crawl), 'medium', today)];
  if (crawl.state === 'finished') {
    return [...parts, formatReachedStops(crawl)].join(' · ');
  }
  parts.push(formatCount(crawl.stops.length, 'stop'));
  if (walk.distanceM > 0) {
    parts.push(formatDistance(walk.distanceM, unit));
  }
  if (crawl.shareCode !== null) {
    parts.push(
      crawl.memberCount > 1 ? `${crawl.memberCount} going` : crawl.shareCode,
    );
  }
  return parts.join(' · ');
}

/** "just now" or "44 min ago" */
function formatAge(timestamp: string, now: Date): string {
  const ageS = (now.getTime() - Date.parse(timestamp)) / 1000;
  return ageS < 60 ? 'just now' : `${formatDuration(ageS)} ago`;
}

export function formatGroupStatus(crawl: CrawlWithPubs, now: Date): string {
  const groupStop = findGroupStop(crawl, now);
  if (groupStop && crawl.ownerStopReachedAt !== null) {
    return `Group reached ${groupStop.pub.name} · ${formatAge(crawl.ownerStopReachedAt, now)}`;
  }
  const memberText =
    crawl.memberCount > 1 ? `${crawl.memberCount} going` : 'Just you so far';
  if (crawl.role === 'member') {
    return crawl.state === 'active'
      ? memberText
      : `${memberText} · Only the organiser can edit`;
  }
  if (!crawl.synced || !crawl.progressSynced) {
    return `${memberText} · Changes waiting to send`;
  }
  return crawl.sharesProgress
    ? `${memberText} · The group can see your stop`
    : `${memberText} · Code ${crawl.shareCode}`;
}

/** "Saturday 16 January · 19:30 to 23:40" */
export function formatWalkedPeriod(crawl: Crawl): string {
  const { startedAt, finishedAt } = crawl;
  const dateText = formatUkDate(getDisplayDate(crawl), 'long');
  return startedAt && finishedAt
    ? `${dateText} · ${formatUkTime(startedAt)} to ${formatUkTime(finishedAt)}`
    : dateText;
}
