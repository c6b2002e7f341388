import { screen } from '@testing-library/react-native';

import { createPhone } from '../../../../testing/phone';
import { renderScreen } from '../../../../testing/render';
import { addRejectedItem } from '../../../storage/sync/rejectedItems';
import { ClearDataDialog } from './ClearDataDialog';

it('counts a change that the server rejected as unsynced', async () => {
  const phone = await createPhone();
  await addRejectedItem(phone.database, "Your drink couldn't be synced.");

  await renderScreen(phone, {
    content: <ClearDataDialog onClose={jest.fn()} />,
  });

  expect(await screen.findByText('1 change not synced')).toBeOnTheScreen();
});
