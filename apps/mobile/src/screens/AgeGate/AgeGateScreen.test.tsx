import { screen } from '@testing-library/react-native';

import { createPhone } from '../../../testing/phone';
import { renderScreen } from '../../../testing/render';
import { pressButton } from '../../../testing/userActions';
import { AgeGateScreen } from './AgeGateScreen';

async function answerAgeGate(answer: string) {
  const onConfirm = jest.fn();
  await renderScreen(await createPhone(), {
    content: <AgeGateScreen onConfirm={onConfirm} />,
  });
  await pressButton(answer);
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
