import {
  act,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FakeApiError } from '../../../dev/fakeApi/route';
import {
  createPhone,
  getSignInCode,
  signIn,
  type Phone,
} from '../../../testing/phone';
import { addDrink, listRequestedRoutes } from '../../../testing/phoneActions';
import { renderScreen } from '../../../testing/render';
import { findButton, pressButton } from '../../../testing/userActions';
import { Button } from '../../components/Button';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { settingsRoutes } from '../../navigation/settingsRoutes';
import { listAllDrinks } from '../../storage/drinks/drinkRepository';
import { signInApi } from '../../store/account/signInApi';

const EMAIL = 'sam@example.com';
const shareAction = jest.fn();
let phone: Phone;

function ShareButton() {
  const requireSignIn = useRequireSignIn();
  return (
    <Button label="Share" onPress={() => requireSignIn('share', shareAction)} />
  );
}

async function openSignIn() {
  await renderScreen(phone, {
    content: <ShareButton />,
    routes: settingsRoutes,
  });
  await pressButton('Share');
}

async function requestCode() {
  await userEvent.paste(screen.getByLabelText('Email'), EMAIL);
  await pressButton('Email me a code');
}

async function enterCode(code?: string) {
  const input = await screen.findByLabelText('6-digit code');
  // Autofill sends one change and no blur; the right code unmounts the input.
  await fireEventAsync.changeText(input, code ?? getSignInCode(phone, EMAIL));
}

describe('on a phone with no account', () => {
  beforeEach(async () => {
    phone = await createPhone();
    await openSignIn();
  });

  it('runs the waiting action once after the right code', async () => {
    await requestCode();

    await enterCode();

    await findButton('Share');
    expect(shareAction).toHaveBeenCalledTimes(1);
  });

  it('drops the waiting action when sign-in is cancelled', async () => {
    await pressButton('Cancel');

    await act(() => signIn(phone, EMAIL));

    expect(shareAction).not.toHaveBeenCalled();
  });

  it("ignores the keyboard's Send key while a code is being requested", async () => {
    phone.services.http.delayNextResponse(
      /auth\/code/,
      () => new Promise(() => {}),
    );
    await requestCode();

    await fireEventAsync(screen.getByLabelText('Email'), 'submitEditing');

    expect(listRequestedRoutes(phone)).toEqual(['POST /auth/code']);
  });

  it('replaces typed digits with an autofilled code', async () => {
    await requestCode();
    await enterCode('04');

    await enterCode(`04${getSignInCode(phone, EMAIL)}`);

    await waitFor(() => expect(shareAction).toHaveBeenCalled());
  });

  it('takes the code from a copied sentence', async () => {
    await requestCode();
    await screen.findByLabelText('6-digit code');
    phone.services.clipboard.setText(
      `Your code is ${getSignInCode(phone, EMAIL)}.`,
    );

    await pressButton('Paste code');

    await waitFor(() => expect(shareAction).toHaveBeenCalled());
  });

  it.each([
    ['Needs connection', 'timeout' as const],
    [
      'Too many tries. Try again in 2 minutes.',
      new FakeApiError(429, 'rate_limited'),
    ],
    [
      "We couldn't send the email. Try again in a moment.",
      new FakeApiError(503, 'mail_unavailable'),
    ],
  ])('shows %j when no code is sent', async (expected, failure) => {
    phone.services.http.setFailure(failure);

    await requestCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  });

  it('says when a code is wrong', async () => {
    await requestCode();

    await enterCode('000000');

    expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  });

  it('announces a wrong code to screen readers', async () => {
    await requestCode();

    await enterCode('000000');

    await screen.findByRole('alert');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "That code isn't right. Try again.",
    );
  });

  it('says when a code has expired', async () => {
    phone.services.http.setFailure(
      new FakeApiError(400, 'code_expired'),
      /verify/,
    );
    await requestCode();

    await enterCode();

    expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
  });

  it('keeps the code for a retry after a timeout', async () => {
    phone.services.http.setFailure('timeout', /verify/);
    await requestCode();
    await enterCode();
    await screen.findByText('Needs connection');
    phone.services.http.clearFailure();

    await pressButton('Sign in');

    await waitFor(() => expect(shareAction).toHaveBeenCalled());
  });

  it('offers a new code once the clock has passed the countdown', async () => {
    await requestCode();
    await screen.findByText('Send a new code in 30 s');
    phone.services.clock.setNow('2027-01-16T20:00:30.000Z');
    await screen.findByText('Send a new code', {}, { timeout: 5000 });

    await pressButton('Send a new code');

    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  });
});

describe("on a phone with another account's data", () => {
  beforeEach(async () => {
    phone = await createPhone({ email: 'first@example.com' });
    await addDrink(phone);
    await phone.dispatch(signInApi.endpoints.signOut.initiate());
    await openSignIn();
    await requestCode();
    await enterCode();
  });

  it('exports that data', async () => {
    await pressButton('Export it');

    await waitFor(() =>
      expect(phone.services.share.sharedItems).toHaveLength(1),
    );
  });

  it('removes that data and continues', async () => {
    await pressButton('Remove it and sign in');

    await waitFor(() => expect(shareAction).toHaveBeenCalled());
    expect(await listAllDrinks(phone.database)).toEqual([]);
  });

  it('keeps that data and stays signed out on cancel', async () => {
    await pressButton('Cancel sign-in');

    expect(await listAllDrinks(phone.database)).toHaveLength(1);
    expect(await phone.services.keychain.getToken()).toBeNull();
  });
});
