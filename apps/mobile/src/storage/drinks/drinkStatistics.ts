import {
  between,
  count,
  countDistinct,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  min,
  sql,
  type SQL,
} from 'drizzle-orm';

import { PINT_COUNTER_TYPES } from '../../domain/drinks/drink';
import type {
  DateRange,
  LogStatistics,
  TopPub,
} from '../../domain/drinks/insights';
import {
  ZERO_TOTALS,
  type DayTotals,
  type RatedTotals,
} from '../../domain/drinks/totals';
import { ALCOHOL_FREE_MAX_ABV } from '../../domain/drinks/units';
import type { UkDate } from '../../domain/ukTime';
import type { Database } from '../database';
import { pubs } from '../pubs/tables';
import { drinks } from './tables';

const countsAsPint = inArray(drinks.type, PINT_COUNTER_TYPES);

const totalsColumns = {
  drinkCount: count(),
  unitTenths: sql<number>`total(${drinks.unitTenths})`,
  pintVolumeMl: sql<number>`total(${drinks.volumeMl}) filter (where ${countsAsPint})`,
};

const averageRating = sql<number | null>`avg(${drinks.rating})`;

/** Returns only the days that have an entry. */
export function listDayTotals(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<DayTotals[]> {
  return database
    .select({
      ...totalsColumns,
      date: drinks.ukDate,
      maxAbv: sql<number>`max(${drinks.abv})`,
    })
    .from(drinks)
    .where(between(drinks.ukDate, startDate, endDate))
    .groupBy(drinks.ukDate)
    .orderBy(drinks.ukDate);
}

async function getTotals(
  database: Database,
  condition: SQL,
): Promise<RatedTotals> {
  const [totals] = await database
    .select({ ...totalsColumns, averageRating })
    .from(drinks)
    .where(condition);
  return totals ?? { ...ZERO_TOTALS, averageRating: null };
}

export function getTotalsSince(database: Database, timestamp: string) {
  return getTotals(database, gte(drinks.loggedAt, timestamp));
}

export function getPubTotals(database: Database, pubId: string) {
  return getTotals(database, eq(drinks.pubId, pubId));
}

export function getCrawlTotals(database: Database, crawlId: string) {
  return getTotals(database, eq(drinks.crawlId, crawlId));
}

export async function getLogStatistics(
  database: Database,
  today: UkDate,
): Promise<LogStatistics | null> {
  const isPastAlcohol = sql`${drinks.abv} > ${ALCOHOL_FREE_MAX_ABV} and ${drinks.ukDate} < ${today}`;
  const [row] = await database
    .select({
      firstDate: min(drinks.ukDate),
      unitTenths: totalsColumns.unitTenths,
      pastDrinkingDayCount: sql<number>`count(distinct ${drinks.ukDate}) filter (where ${isPastAlcohol})`,
      averageRating,
    })
    .from(drinks);
  return row?.firstDate ? { ...row, firstDate: row.firstDate } : null;
}

/** Ranks pubs by the number of days on which a drink was logged there. */
export function listTopPubs(
  database: Database,
  limit: number,
): Promise<TopPub[]> {
  const visits = database
    .select({
      pubId: drinks.pubId,
      visitCount: countDistinct(drinks.ukDate).as('visit_count'),
    })
    .from(drinks)
    .where(isNotNull(drinks.pubId))
    .groupBy(drinks.pubId)
    .as('visits');
  return database
    .select({ id: pubs.id, name: pubs.name, visitCount: visits.visitCount })
    .from(visits)
    .innerJoin(pubs, eq(visits.pubId, pubs.id))
    .orderBy(desc(visits.visitCount), pubs.name)
    .limit(limit);
}
