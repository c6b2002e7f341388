import { screen, userEvent } from '@testing-library/react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits for the button to appear, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await findButton(name));
}
