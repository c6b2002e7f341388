import fc from 'fast-check';

import type { DrinkEntry } from '../../src/domain/drinks/drink';
import { listAllDrinks } from '../../src/storage/drinks/drinkRepository';
import { marksDocument } from '../../src/storage/pubs/marks';
import { savePubs } from '../../src/storage/pubs/pubRepository';
import type { HeadlessPhone } from '../../testing/headlessPhone';
import {
  addDrink,
  deleteDrink,
  restoreDrink,
  setSyncEnabled,
  updateDrink,
  updateMark,
} from '../../testing/phoneActions';
import { buildPub } from '../../testing/pubFactory';

/**
 * Each write moves both phones' clocks on by more than a request's latency, which makes
 * the order of writes unambiguous. The total stays within the 60 s of drift at which
 * the server would measure a phone's clock offset again.
 */
const WRITE_INTERVAL_MS = 1500;
const MAX_STEP_COUNT = 36;

const writeArbitrary = fc.record({
  type: fc.constantFrom(
    'add',
    'edit',
    'delete',
    'undo',
    'favourite',
    'wantToVisit',
  ),
  pubId: fc.constantFrom('node/15', 'node/16'),
  drinkIndex: fc.nat(2),
});

const syncArbitrary = fc.record({
  type: fc.constant('sync'),
  route: fc.constantFrom(/marks/, /drinks/),
  fault: fc.constantFrom(null, null, 'droppedRequest', 'droppedResponse'),
  /** A write that is made while the response to `route` is in flight. */
  concurrentWrite: fc.option(writeArbitrary, { freq: 2 }),
});

const stepArbitrary = fc.record({
  phoneName: fc.constantFrom('first', 'second'),
  action: fc.oneof(
    { weight: 5, arbitrary: writeArbitrary },
    { weight: 4, arbitrary: syncArbitrary },
    {
      weight: 1,
      arbitrary: fc.record({ type: fc.constantFrom('restart', 'requeueAll') }),
    },
  ),
});

export const stepsArbitrary = fc.array(stepArbitrary, {
  maxLength: MAX_STEP_COUNT,
  size: 'max',
});

type Generated<Source> =
  Source extends fc.Arbitrary<infer Value> ? Value : never;
type Write = Generated<typeof writeArbitrary>;

interface SyncedData {
  notesByDrinkId: Record<string, string | null>;
  savesByPubId: Record<string, { favourite: boolean; wantToVisit: boolean }>;
}

export async function readSyncedData({
  app,
}: HeadlessPhone): Promise<SyncedData> {
  const drinks = await listAllDrinks(app.database);
  const marks = Object.values(await app.documents.read(marksDocument));
  return {
    notesByDrinkId: Object.fromEntries(
      drinks.map(({ id, notes }) => [id, notes]),
    ),
    savesByPubId: Object.fromEntries(
      marks.map(({ pubId, favourite, wantToVisit }) => [
        pubId,
        { favourite, wantToVisit },
      ]),
    ),
  };
}

/** Applies actions to phones, and records the last write to each row as the expected result. */
export class SyncSimulation {
  readonly expectedData: SyncedData = { notesByDrinkId: {}, savesByPubId: {} };
  clockDriftMs = 0;
  private readonly lastDeletedDrinks = new Map<HeadlessPhone, DrinkEntry>();

  async applyAction(
    phone: HeadlessPhone,
    action: Generated<typeof stepArbitrary>['action'],
  ) {
    switch (action.type) {
      case 'restart':
        return phone.restartApp();
      case 'requeueAll':
        await setSyncEnabled(phone.app, 'marks', true);
        return setSyncEnabled(phone.app, 'drinks', true);
      case 'sync':
        return this.syncPhone(phone, action);
      default:
        return this.applyWrite(phone, action);
    }
  }

  private async syncPhone(
    phone: HeadlessPhone,
    { route, fault, concurrentWrite }: Generated<typeof syncArbitrary>,
  ) {
    if (fault) {
      phone.http.setFailure(fault, route);
    } else if (concurrentWrite) {
      phone.http.delayNextResponse(route, () =>
        this.applyWrite(phone, concurrentWrite),
      );
    }
    const error = await phone.app.syncEngine.runSync('pushAndPull');
    phone.http.clearFailure();
    if (error && !fault) {
      throw new Error(`sync failed with no injected fault: ${error.message}`);
    }
  }

  private async applyWrite(
    phone: HeadlessPhone,
    { type, pubId, drinkIndex }: Write,
  ) {
    const { app } = phone;
    const { notesByDrinkId } = this.expectedData;
    this.clockDriftMs += WRITE_INTERVAL_MS;
    const notes = `Written at ${this.clockDriftMs} ms`;
    const drinks = await listAllDrinks(app.database);
    const drink = drinks[drinkIndex % drinks.length];
    const deletedDrink = this.lastDeletedDrinks.get(phone);
    await savePubs(
      app.database,
      [buildPub({ id: pubId })],
      app.createTimestamp(),
    );

    if (type === 'add') {
      const loggedAt = app.createTimestamp();
      const { id } = await addDrink(app, { notes, pubId, loggedAt });
      notesByDrinkId[id] = notes;
    } else if (type === 'edit' && drink) {
      await updateDrink(app, drink, { notes });
      notesByDrinkId[drink.id] = notes;
    } else if (type === 'delete' && drink) {
      await deleteDrink(app, drink);
      this.lastDeletedDrinks.set(phone, drink);
      delete notesByDrinkId[drink.id];
    } else if (type === 'undo' && deletedDrink) {
      await restoreDrink(app, deletedDrink);
      notesByDrinkId[deletedDrink.id] = deletedDrink.notes;
    } else if (type === 'favourite' || type === 'wantToVisit') {
      const { savesByPubId } = await readSyncedData(phone);
      const save = savesByPubId[pubId] ?? {
        favourite: false,
        wantToVisit: false,
      };
      const changes = { [type]: !save[type] };
      await updateMark(app, changes, pubId);
      this.expectedData.savesByPubId[pubId] = { ...save, ...changes };
    }
  }
}
