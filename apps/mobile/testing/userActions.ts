import {
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { RefreshControl, type Role } from 'react-native';

type Name = string | RegExp;

export function findButton(name: Name) {
  return screen.findByRole('button', { name });
}

/** Waits for the control to appear, then presses it. */
export async function pressControl(role: Role, name: Name): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

/** Chooses `actionName` from a screen reader's actions for a button. */
export async function runAccessibilityAction(
  buttonName: Name,
  actionName: string,
): Promise<void> {
  await fireEventAsync(await findButton(buttonName), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** `RefreshControl` has no role or label to query by. */
export async function pullToRefresh(): Promise<void> {
  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}
