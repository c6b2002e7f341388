import { createPhone } from '../../../testing/phone';
import { renderScreen } from '../../../testing/render';
import { pressButton } from '../../../testing/userActions';
import { LocationExplainerScreen } from './LocationExplainerScreen';

describe('LocationExplainerScreen', () => {
  it.each([
    ['Allow location', 1],
    ['Not now', 0],
  ])(
    '"%s" finishes onboarding after %d system prompts',
    async (name, expectedPromptCount) => {
      const phone = await createPhone({
        settings: { locationExplained: false },
      });
      const requestPermission = jest
        .spyOn(phone.services.location, 'requestPermission')
        .mockResolvedValue('denied');
      await renderScreen(phone, { content: <LocationExplainerScreen /> });

      await pressButton(name);

      expect(requestPermission).toHaveBeenCalledTimes(expectedPromptCount);
      expect(phone.store.getState().settings.locationExplained).toBe(true);
    },
  );
});
