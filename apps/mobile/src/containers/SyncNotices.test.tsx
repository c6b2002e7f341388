import { act, screen } from '@testing-library/react-native';

import { SAMPLE_PUBS } from '../../dev/fakeApi/sampleData';
import { createPhone, restartPhone, syncPhones } from '../../testing/phone';
import { updateMark } from '../../testing/phoneActions';
import { renderScreen } from '../../testing/render';
import { addRejectedItem } from '../storage/sync/rejectedItems';
import { deletionApi } from '../store/account/deletionApi';
import { SyncNotices } from './SyncNotices';

const email = 'sam@example.com';

it('announces an item that the server rejects', async () => {
  const phone = await createPhone({ email, pubs: [], cachedPubs: SAMPLE_PUBS });
  await renderScreen(phone, { content: <SyncNotices /> });

  await act(() => updateMark(phone, { favourite: true }));

  expect(
    await screen.findByText(/The Crown couldn't be synced/),
  ).toBeOnTheScreen();
});

it('does not announce an earlier rejection again at launch', async () => {
  const phone = await createPhone();
  await addRejectedItem(phone.database, 'Earlier rejection');

  await renderScreen(phone, { content: <SyncNotices /> });

  expect(screen.queryByText('Earlier rejection')).not.toBeOnTheScreen();
});

it('says so when the server ends the session', async () => {
  const phone = await createPhone({ email });
  await renderScreen(phone, { content: <SyncNotices /> });
  phone.fakeApi.state.usersByToken.clear();

  await act(() => syncPhones(phone));

  expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
});

it('reports at the next launch a deletion whose response was lost', async () => {
  const phone = await createPhone({ email });
  phone.services.http.setFailure('droppedResponse', /DELETE/);
  await phone.dispatch(deletionApi.endpoints.deleteAccount.initiate());

  await renderScreen(await restartPhone(phone), { content: <SyncNotices /> });

  expect(
    await screen.findByText(/Your account has been deleted/),
  ).toBeOnTheScreen();
});
