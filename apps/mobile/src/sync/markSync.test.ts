import { createPhonePair, syncPhones, type Phone } from '../../testing/phone';
import { setSyncEnabled, updateMark } from '../../testing/phoneActions';
import { marksDocument } from '../storage/pubs/marks';
import { getPub } from '../storage/pubs/pubRepository';

async function getMark({ documents }: Phone) {
  const marks = await documents.read(marksDocument);
  return marks['node/1'];
}

it.each(['favourite', 'wantToVisit'])(
  'sends %s to a second phone',
  async kind => {
    const { first, second } = await createPhonePair();
    await updateMark(first, { [kind]: true });

    await syncPhones(first, second);

    expect(await getMark(second)).toMatchObject({ [kind]: true, synced: true });
  },
);

it('sends the saved pub with its mark', async () => {
  const { first, second } = await createPhonePair();
  await updateMark(first, { favourite: true });

  await syncPhones(first, second);

  expect(await getPub(second.database, 'node/1')).toMatchObject({
    name: 'The Crown',
  });
});

it('never names a pub that is only visited, even when everything is uploaded again', async () => {
  const { first } = await createPhonePair();
  await updateMark(first, { visited: true });
  await setSyncEnabled(first, 'marks', true);

  await syncPhones(first);

  expect(JSON.stringify(first.services.http.requests)).not.toContain('node/1');
});

it('keeps Visited when a save arrives from another phone', async () => {
  const { first, second } = await createPhonePair();
  await updateMark(second, { visited: true });
  await updateMark(first, { favourite: true });

  await syncPhones(first, second);

  expect(await getMark(second)).toMatchObject({
    favourite: true,
    visited: true,
  });
});

it('does not let a later visit restore a favourite that another phone removed', async () => {
  const { first, second, setNow } = await createPhonePair();
  await updateMark(first, { favourite: true });
  await syncPhones(first, second);
  setNow('2027-01-16T21:00Z');
  await updateMark(second, { favourite: false });
  setNow('2027-01-16T22:00Z');
  await updateMark(first, { visited: true });
  await setSyncEnabled(first, 'marks', true);

  await syncPhones(second, first);

  expect(await getMark(first)).toMatchObject({ favourite: false });
});

it('keeps a mark queued when it changes during its upload', async () => {
  const { first } = await createPhonePair();
  await updateMark(first, { favourite: true });
  first.services.http.delayNextResponse(/marks/, () =>
    updateMark(first, { favourite: false }),
  );

  await syncPhones(first);

  expect(await getMark(first)).toMatchObject({
    favourite: false,
    synced: false,
  });
});

it('pulls a page again when storing its marks failed', async () => {
  const { first, second } = await createPhonePair();
  await updateMark(first, { favourite: true });
  jest
    .spyOn(second.services.keyValueStore, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));

  await syncPhones(first, second, second);

  expect(await getMark(second)).toMatchObject({ favourite: true });
});
