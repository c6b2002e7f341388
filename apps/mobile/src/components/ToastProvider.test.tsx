import { act, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../../testing/userActions';
import type { ToastOptions } from './Toast';
import { ToastProvider, useToast } from './ToastProvider';

const undoAction = { label: 'Undo', onPress: jest.fn() };

jest.useFakeTimers();

function renderToasts() {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  return (toast: ToastOptions) => act(() => result.current(toast));
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

it('announces the message to screen readers', () => {
  const showToast = renderToasts();

  showToast({ message: 'Saved' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved',
  );
});

it('hides a message after 3.5 seconds', () => {
  const showToast = renderToasts();
  showToast({ message: 'Saved' });

  advanceTime(3500);

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

it('keeps a toast with an action for longer', () => {
  const showToast = renderToasts();
  showToast({ message: 'Removed', action: undoAction });

  advanceTime(6000);

  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

it('restarts the timeout for a toast that replaces another', () => {
  const showToast = renderToasts();
  showToast({ message: 'Saved' });
  advanceTime(3000);

  showToast({ message: 'Copied' });
  advanceTime(3000);

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

it('runs the action and closes when its button is pressed', async () => {
  const showToast = renderToasts();
  showToast({ message: 'Removed', action: undoAction });

  await pressButton('Undo');

  expect(undoAction.onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).not.toBeOnTheScreen();
});
