import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createPhone } from '../../../testing/phone';
import { renderScreen } from '../../../testing/render';
import { IosDateTimePicker } from './IosDateTimePicker';

it('confirms the position of the wheels when Done is pressed', async () => {
  const onConfirm = jest.fn();
  const chosenTime = new Date('2027-01-15T22:30Z');
  const content = (
    <IosDateTimePicker
      mode="datetime"
      title="Time"
      value={new Date('2027-01-16T20:00Z')}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
  await renderScreen(await createPhone(), { content });

  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    chosenTime,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[chosenTime]]);
});
