import { v4 as createUuid } from 'uuid';

import {
  findDrinkContext,
  resolveDrinkCrawlId,
} from '../../domain/crawls/drinkContext';
import type {
  DrinkEntry,
  DrinkInput,
  DrinkTemplate,
} from '../../domain/drinks/drink';
import type { LocationFix } from '../../services/location';
import { listCrawls } from '../../storage/crawls/crawlRepository';
import type { Database } from '../../storage/database';
import { saveLocalDrink } from '../../storage/drinks/drinkRepository';
import { findDefaultPub } from './defaultPub';

export interface DrinkRepeat {
  template: DrinkTemplate;
  fix: LocationFix | null;
}

export interface DrinkUpdate {
  drink: DrinkEntry;
  input: DrinkInput;
}

async function findCrawlId(
  database: Database,
  { loggedAt, pubId }: DrinkInput,
): Promise<string | null> {
  const crawls = await listCrawls(database);
  const context = findDrinkContext(crawls, new Date(loggedAt));
  return resolveDrinkCrawlId(context, pubId);
}

export async function addDrink(
  database: Database,
  input: DrinkInput,
  now: Date,
): Promise<DrinkEntry> {
  const crawlId = await findCrawlId(database, input);
  return saveLocalDrink(database, { ...input, id: createUuid(), crawlId }, now);
}

export async function repeatDrink(
  database: Database,
  { template, fix }: DrinkRepeat,
  now: Date,
): Promise<DrinkEntry> {
  const defaultPub = await findDefaultPub(database, fix, now);
  const input = {
    ...template,
    rating: null,
    notes: null,
    pubId: defaultPub?.pub.id ?? null,
    loggedAt: now.toISOString(),
  };
  return addDrink(database, input, now);
}

/** A drink keeps its crawl unless its time or pub changes. */
export async function updateDrink(
  database: Database,
  { drink, input }: DrinkUpdate,
  now: Date,
): Promise<DrinkEntry> {
  const hasMoved =
    input.loggedAt !== drink.loggedAt || input.pubId !== drink.pubId;
  const crawlId = hasMoved ? await findCrawlId(database, input) : drink.crawlId;
  return saveLocalDrink(database, { ...input, id: drink.id, crawlId }, now);
}
