import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import type { DateTimePickerProps } from '../dateTimePicker';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

const CHOSEN_DAY = new Date('2027-01-15T20:00Z');
const CHOSEN_TIME = new Date('2027-01-15T22:30Z');

const openDialog = jest
  .spyOn(DateTimePickerAndroid, 'open')
  .mockImplementation();
const onConfirm = jest.fn();
const onCancel = jest.fn();

function createPicker(mode: DateTimePickerProps['mode']) {
  return (
    <AndroidDateTimePicker
      mode={mode}
      title="Time"
      value={new Date('2027-01-16T20:00Z')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

function getOpenDialog() {
  return openDialog.mock.lastCall?.[0];
}

function confirmDialog(date: Date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
  getOpenDialog()?.onValueChange?.({ nativeEvent }, date);
}

it.each(['date', 'time'] as const)('confirms a %s after one dialog', mode => {
  render(createPicker(mode));

  confirmDialog(CHOSEN_TIME);

  expect(openDialog.mock.calls).toMatchObject([
    [{ mode, timeZoneName: 'Europe/London' }],
  ]);
  expect(onConfirm).toHaveBeenCalledWith(CHOSEN_TIME);
});

it('opens the time dialog on the chosen day', () => {
  render(createPicker('datetime'));

  confirmDialog(CHOSEN_DAY);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: CHOSEN_DAY });
});

it('confirms a date and time only after both dialogs', () => {
  render(createPicker('datetime'));

  confirmDialog(CHOSEN_DAY);
  confirmDialog(CHOSEN_TIME);

  expect(onConfirm.mock.calls).toEqual([[CHOSEN_TIME]]);
});

it('cancels when the time dialog is dismissed', () => {
  render(createPicker('datetime'));
  confirmDialog(CHOSEN_DAY);

  getOpenDialog()?.onDismiss?.();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('opens no second dialog when its parent renders again', () => {
  const { rerender } = render(createPicker('date'));

  rerender(createPicker('date'));

  expect(openDialog).toHaveBeenCalledTimes(1);
});
