import {
  createPhonePair,
  syncPhones,
  type Phone,
} from '../../../testing/phone';
import {
  addDrink,
  setSyncEnabled,
  updateMark,
} from '../../../testing/phoneActions';
import { listAllDrinks } from '../../storage/drinks/drinkRepository';
import { listMarkedPubIds } from '../../storage/pubs/marks';
import { countUnsyncedRecords } from '../../sync/outboxStatus';
import { syncApi } from './syncApi';

describe.each([
  {
    collection: 'drinks',
    addRow: (phone: Phone) => addDrink(phone),
    listLocalRows: (phone: Phone) => listAllDrinks(phone.database),
  },
  {
    collection: 'marks',
    addRow: (phone: Phone) => updateMark(phone, { favourite: true }),
    listLocalRows: (phone: Phone) => listMarkedPubIds(phone.documents),
  },
] as const)(
  'the $collection switch',
  ({ collection, addRow, listLocalRows }) => {
    function countServerRows({ fakeApi }: Phone) {
      return fakeApi.state.usersByEmail.get('sam@example.com')?.[collection]
        .size;
    }

    async function syncRowAndRemoveServerCopy() {
      const { first, second } = await createPhonePair();
      await addRow(first);
      await syncPhones(first, second);
      await setSyncEnabled(first, collection, false);
      await first
        .dispatch(syncApi.endpoints.removeServerCopy.initiate(collection))
        .unwrap();
      await syncPhones(first, second);
      return { first, second };
    }

    it('stops a queued upload when turned off', async () => {
      const { first } = await createPhonePair();
      await addRow(first);

      await setSyncEnabled(first, collection, false);
      await syncPhones(first);

      expect(countServerRows(first)).toBe(0);
    });

    it("can remove the server's copy", async () => {
      const { first } = await syncRowAndRemoveServerCopy();

      expect(countServerRows(first)).toBe(0);
    });

    it('counts its rows as unsynced when the response to the removal is lost', async () => {
      const { first } = await createPhonePair();
      await addRow(first);
      await syncPhones(first);
      first.services.http.setFailure('droppedResponse');

      await first.dispatch(
        syncApi.endpoints.removeServerCopy.initiate(collection),
      );

      expect(await countUnsyncedRecords(first)).toHaveProperty(collection, 1);
    });

    it.each(['first', 'second'] as const)(
      'keeps the rows of the %s phone after the removal',
      async phoneName => {
        const phones = await syncRowAndRemoveServerCopy();

        expect(await listLocalRows(phones[phoneName])).toHaveLength(1);
      },
    );

    it.each(['first', 'second'] as const)(
      'uploads everything when the %s phone turns it on again',
      async phoneName => {
        const phone = (await syncRowAndRemoveServerCopy())[phoneName];

        await setSyncEnabled(phone, collection, true);
        await syncPhones(phone);

        expect(countServerRows(phone)).toBe(1);
      },
    );
  },
);

it('syncNow rejects with the cause of a failed run', async () => {
  const { first } = await createPhonePair();
  first.services.http.setFailure('timeout');

  const result = first.dispatch(syncApi.endpoints.syncNow.initiate()).unwrap();

  await expect(result).rejects.toMatchObject({ kind: 'network' });
});
