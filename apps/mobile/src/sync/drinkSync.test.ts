import { buildDrink } from '../../testing/drinkFactory';
import {
  createPhone,
  createPhonePair,
  restartPhone,
  syncPhones,
} from '../../testing/phone';
import {
  addDrink,
  deleteDrink,
  listRequestedRoutes,
  restoreDrink,
  setSyncEnabled,
  updateDrink,
} from '../../testing/phoneActions';
import { listAllDrinks, saveDrinks } from '../storage/drinks/drinkRepository';
import { getPub } from '../storage/pubs/pubRepository';
import { countUnsyncedDrinks } from '../storage/sync/drinkOutbox';
import { listRejectedItems } from '../storage/sync/rejectedItems';
import { countRejectedRecords } from '../storage/sync/rejectedRecords';
import { syncDrinks } from './drinkSync';

async function createPairWithDrink() {
  const pair = await createPhonePair();
  const drink = await addDrink(pair.first);
  await syncPhones(pair.first, pair.second);
  return { ...pair, drink };
}

describe('uploads', () => {
  it('sends no drink by default', async () => {
    const phone = await createPhone({ email: 'sam@example.com' });
    await addDrink(phone);

    await syncPhones(phone);

    expect(listRequestedRoutes(phone)).not.toContain('POST /drinks/sync');
  });

  it('sends no drink when sync is turned off while the database is busy', async () => {
    const { first } = await createPhonePair();
    await addDrink(first);

    await first.syncEngine.runExclusive(context =>
      Promise.all([
        syncDrinks(context, 'push'),
        context.database.transaction(() =>
          setSyncEnabled(first, 'drinks', false),
        ),
      ]),
    );

    expect(listRequestedRoutes(first)).not.toContain('POST /drinks/sync');
  });

  it('uploads a deletion without its content', async () => {
    const { first, drink } = await createPairWithDrink();
    await deleteDrink(first, drink);

    await syncPhones(first);

    expect(first.services.http.requests.at(-1)?.body).toHaveProperty(
      'changes',
      [{ id: drink.id, updatedAt: expect.any(String), content: null }],
    );
  });

  it.each([
    'droppedRequest',
    'droppedResponse',
    'timeout',
    'captivePortal',
    'malformedBody',
    'serverError',
  ] as const)('keeps a drink queued after a %s', async failure => {
    const { first } = await createPhonePair();
    await addDrink(first);
    first.services.http.setFailure(failure, /drinks/);

    await syncPhones(first);

    expect(await countUnsyncedDrinks(first.database)).toBe(1);
  });

  it('uploads a queued drink after a restart', async () => {
    const { first, second } = await createPhonePair();
    const drink = await addDrink(first);

    await syncPhones(await restartPhone(first), second);

    expect(await listAllDrinks(second.database)).toEqual([drink]);
  });

  it('keeps a drink queued when it is edited during its upload', async () => {
    const { first, second } = await createPhonePair();
    const drink = await addDrink(first);
    first.services.http.delayNextResponse(/drinks/, () =>
      updateDrink(first, drink, { notes: 'Edited' }),
    );

    await syncPhones(first, first, second);

    expect(await listAllDrinks(second.database)).toMatchObject([
      { notes: 'Edited' },
    ]);
  });
});

describe('a drink that the server rejects', () => {
  async function syncRejectedDrink() {
    const pair = await createPhonePair();
    pair.first.fakeApi.state.pubs = [];
    await addDrink(pair.first, { name: 'Rejected', pubId: 'node/1' });
    await addDrink(pair.first, { name: 'Accepted' });
    await syncPhones(pair.first, pair.second);
    return pair;
  }

  it('does not block the other drinks', async () => {
    const { second } = await syncRejectedDrink();

    expect(await listAllDrinks(second.database)).toMatchObject([
      { name: 'Accepted' },
    ]);
  });

  it('stays on the phone', async () => {
    const { first } = await syncRejectedDrink();

    expect(await listAllDrinks(first.database)).toHaveLength(2);
  });

  it("is reported with its cause when the account's quota is reached", async () => {
    const { first } = await createPhonePair();
    first.fakeApi.state.recordQuota = 0;
    await addDrink(first);

    await syncPhones(first);

    expect(await listRejectedItems(first.database)).toMatchObject([
      { message: expect.stringContaining('your account is full') },
    ]);
  });

  it('stops counting as rejected once a later upload is accepted', async () => {
    const { first } = await createPhonePair();
    first.fakeApi.state.recordQuota = 0;
    const drink = await addDrink(first);
    await syncPhones(first);
    first.fakeApi.state.recordQuota = Infinity;
    await updateDrink(first, drink, { rating: 5 });

    await syncPhones(first);

    expect(await countRejectedRecords(first.database)).toBe(0);
  });

  it('is reported once', async () => {
    const { first } = await syncRejectedDrink();

    await syncPhones(first);

    expect(await listRejectedItems(first.database)).toMatchObject([
      {
        message:
          "Your drink from Sat 16 Jan couldn't be synced. It's still on this phone.",
      },
    ]);
  });
});

describe('a second phone', () => {
  it('receives the pub of a drink', async () => {
    const { first, second } = await createPhonePair();
    await addDrink(first, { pubId: 'node/2' });

    await syncPhones(first, second);

    expect(await getPub(second.database, 'node/2')).toMatchObject({
      name: 'The Anchor',
    });
  });

  it('receives a log that spans several batches and pages', async () => {
    const { first, second } = await createPhonePair();
    const drinks = Array.from({ length: 1100 }, () => buildDrink());
    await saveDrinks(first.database, drinks, { synced: false });

    await syncPhones(first, second);

    expect(await listAllDrinks(second.database)).toHaveLength(1100);
  });

  it('restores a drink whose synced deletion is undone', async () => {
    const { first, second, drink } = await createPairWithDrink();
    await deleteDrink(first, drink);
    await syncPhones(first, second);
    await restoreDrink(first, drink);

    await syncPhones(first, second);

    expect(await listAllDrinks(second.database)).toMatchObject([
      { id: drink.id },
    ]);
  });
});

describe('conflicts', () => {
  it('keeps the later edit although the earlier one is uploaded last', async () => {
    const { first, second, drink, setNow } = await createPairWithDrink();
    setNow('2027-01-16T20:01Z');
    await updateDrink(first, drink, { notes: 'Earlier' });
    setNow('2027-01-16T20:02Z');
    await updateDrink(second, drink, { notes: 'Later' });

    await syncPhones(second, first);

    expect(await listAllDrinks(first.database)).toMatchObject([
      { notes: 'Later' },
    ]);
  });

  it('sends the time of the upload, from which the server corrects the clock', async () => {
    const { first } = await createPhonePair();
    await addDrink(first);
    first.services.clock.setNow('2027-01-16T21:30Z');

    await syncPhones(first);

    expect(first.services.http.requests.at(-1)?.body).toMatchObject({
      changes: [{ updatedAt: '2027-01-16T20:00:00.000Z' }],
      sentAt: '2027-01-16T21:30:00.000Z',
    });
  });

  it('keeps an edit of a pulled drink on a phone that is a few seconds slow', async () => {
    const { first, second, drink } = await createPairWithDrink();
    second.services.clock.setNow('2027-01-16T19:59:40Z');
    await updateDrink(second, drink, { notes: 'Edited' });

    await syncPhones(second, first);

    expect(await listAllDrinks(first.database)).toMatchObject([
      { notes: 'Edited' },
    ]);
  });

  it('keeps a drink deleted when a copy is uploaded 100 days late', async () => {
    const { first, second, drink, setNow } = await createPairWithDrink();
    await updateDrink(second, drink, { notes: 'Stale' });
    setNow('2027-01-16T21:00Z');
    await deleteDrink(first, drink);
    await syncPhones(first);
    setNow('2027-04-26T21:00Z');

    await syncPhones(second);

    expect(await listAllDrinks(second.database)).toEqual([]);
  });
});
