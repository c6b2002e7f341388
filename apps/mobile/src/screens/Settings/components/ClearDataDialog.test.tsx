import { screen } from '@testing-library/react-native';

import {
  createPhonePair,
  syncPhones,
  type Phone,
} from '../../../../testing/phone';
import { addDrink, updateMark } from '../../../../testing/phoneActions';
import { renderScreen } from '../../../../testing/render';
import { syncApi } from '../../../store/sync/syncApi';
import { ClearDataDialog } from './ClearDataDialog';

it.each([
  ['drink', (phone: Phone) => addDrink(phone)],
  ['save', (phone: Phone) => updateMark(phone, { favourite: true })],
])(
  'counts a rejected %s after its notice is dismissed',
  async (_, addRecord) => {
    const { first: phone } = await createPhonePair();
    phone.fakeApi.state.recordQuota = 0;
    await addRecord(phone);
    await syncPhones(phone);
    await phone.dispatch(syncApi.endpoints.dismissRejectedItems.initiate());

    await renderScreen(phone, {
      content: <ClearDataDialog onClose={jest.fn()} />,
    });

    expect(await screen.findByText('1 change not synced')).toBeOnTheScreen();
  },
);
