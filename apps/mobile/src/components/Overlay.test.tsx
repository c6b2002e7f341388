import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Text, TextInput } from 'react-native';
import { createStandInServices } from '../../dev/standIns/createStandInServices';
import { pressButton } from '../../testing/userActions';
import { ServicesContext } from '../services/ServicesContext';
import { Overlay } from './Overlay';
import { OverlayProvider } from './OverlayProvider';
import { UiProviders } from './UiProviders';

const services = createStandInServices();

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <UiProviders appearance="light">
        <OverlayProvider>
          <Text>Screen</Text>
          {children}
        </OverlayProvider>
      </UiProviders>
    </ServicesContext>
  );
}

const onClose = jest.fn();

function buildOverlays(names: string[]) {
  return (
    <Providers>
      {names.map(name => (
        <Overlay
          key={name}
          accessibilityLabel={name}
          position="center"
          onClose={() => onClose(name)}
        >
          <TextInput placeholder={name} />
        </Overlay>
      ))}
    </Providers>
  );
}

it('closes on a backdrop press', async () => {
  render(buildOverlays(['sheet']));

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledWith('sheet');
});

it('hides the screen from screen readers', () => {
  render(buildOverlays(['sheet']));

  expect(screen.queryByText('Screen')).not.toBeOnTheScreen();
});

it('returns the screen to screen readers when the last overlay closes', () => {
  render(buildOverlays(['sheet', 'dialog']));

  screen.rerender(buildOverlays([]));

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

it('gives the back button to the overlay that opened last', () => {
  render(buildOverlays(['sheet']));
  screen.rerender(buildOverlays(['dialog', 'sheet']));

  act(() => services.backButton.pressButton());

  expect(onClose.mock.calls).toEqual([['dialog']]);
});

it('does not pass typed text to the overlay that replaces it', async () => {
  render(buildOverlays(['sheet']));
  await userEvent.paste(screen.getByPlaceholderText('sheet'), 'Birthday');

  screen.rerender(buildOverlays(['dialog']));

  expect(screen.getByPlaceholderText('dialog')).not.toHaveDisplayValue(
    'Birthday',
  );
});
