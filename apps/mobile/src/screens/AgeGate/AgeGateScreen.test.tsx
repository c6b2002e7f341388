import { render, screen, userEvent } from '@testing-library/react-native';

import { createStandInServices } from '../../../dev/standIns/createStandInServices';
import { UiProviders } from '../../components/UiProviders';
import { ServicesContext } from '../../services/ServicesContext';
import { AgeGateScreen } from './AgeGateScreen';

async function answerAgeGate(answer: string) {
  const onConfirm = jest.fn();
  render(
    <ServicesContext value={createStandInServices()}>
      <UiProviders appearance="light">
        <AgeGateScreen onConfirm={onConfirm} />
      </UiProviders>
    </ServicesContext>,
  );
  await userEvent.press(screen.getByRole('button', { name: answer }));
  return onConfirm;
}

describe('AgeGateScreen', () => {
  it('confirms the age on Yes', async () => {
    expect(await answerAgeGate('Yes')).toHaveBeenCalledTimes(1);
  });

  it('blocks instead of confirming on No', async () => {
    const onConfirm = await answerAgeGate('No');

    expect(screen.getByText(/You must be 18 or over/)).toBeOnTheScreen();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
