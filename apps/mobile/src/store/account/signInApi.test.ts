import { SAMPLE_PUBS } from '../../../dev/fakeApi/sampleData';
import {
  createPhone,
  createPhonePair,
  restartPhone,
  signIn,
  syncPhones,
  type Phone,
} from '../../../testing/phone';
import { updateMark } from '../../../testing/phoneActions';
import { listMarkedPubIds } from '../../storage/pubs/marks';
import { selectSession } from '../sessionSlice';
import { selectSettings } from '../settingsSlice';
import { signInApi } from './signInApi';

const FIRST_EMAIL = 'sam@example.com';
const SECOND_EMAIL = 'alex@example.com';
const { cancelSignIn, signOut, switchAccount } = signInApi.endpoints;

function getSignedInEmail({ store }: Phone) {
  return selectSession(store.getState())?.email;
}

function countServerMarks({ fakeApi }: Phone, email: string) {
  return fakeApi.state.usersByEmail.get(email)?.marks.size;
}

async function createPhoneWithQueuedFavourite(email?: string) {
  const phone = await createPhone({
    email,
    cachedPubs: SAMPLE_PUBS,
    settings: { syncDrinks: true },
  });
  await updateMark(phone, { favourite: true });
  return phone;
}

describe('signing in', () => {
  it('survives a restart', async () => {
    const phone = await createPhone({ email: FIRST_EMAIL });

    expect(getSignedInEmail(await restartPhone(phone))).toBe(FIRST_EMAIL);
  });

  it('keeps the token out of AsyncStorage and Redux', async () => {
    const { services, store } = await createPhone({ email: FIRST_EMAIL });

    const storedText = JSON.stringify([
      store.getState(),
      [...services.keyValueStore.entries],
    ]);

    expect(storedText).not.toContain(await services.keychain.getToken());
  });

  it('adds data made while signed out to the first account', async () => {
    const phone = await createPhoneWithQueuedFavourite();

    await signIn(phone, FIRST_EMAIL);
    await syncPhones(phone);

    expect(countServerMarks(phone, FIRST_EMAIL)).toBe(1);
  });

  it('uploads what the same account left queued', async () => {
    const phone = await createPhoneWithQueuedFavourite(FIRST_EMAIL);
    await phone.dispatch(signOut.initiate());

    await signIn(phone, FIRST_EMAIL);
    await syncPhones(phone);

    expect(countServerMarks(phone, FIRST_EMAIL)).toBe(1);
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const phone = await createPhone({ email: FIRST_EMAIL });

    await phone.dispatch(signOut.initiate());

    expect(phone.fakeApi.state.usersByToken.size).toBe(0);
  });

  it('does not wait for the server', async () => {
    const phone = await createPhone({ email: FIRST_EMAIL });
    phone.services.http.delayNextResponse(
      /sign-out/,
      () => new Promise(() => {}),
    );

    await phone.dispatch(signOut.initiate());

    expect(await phone.services.keychain.getToken()).toBeNull();
  });
});

describe('a 401', () => {
  async function syncWithRevokedToken() {
    const phone = await createPhoneWithQueuedFavourite(FIRST_EMAIL);
    phone.fakeApi.state.usersByToken.clear();
    await syncPhones(phone);
    return phone;
  }

  it('signs the user out', async () => {
    expect(getSignedInEmail(await syncWithRevokedToken())).toBeUndefined();
  });

  it('keeps local data', async () => {
    const { documents } = await syncWithRevokedToken();

    expect(await listMarkedPubIds(documents)).toEqual(['node/1']);
  });
});

describe('another account', () => {
  async function verifySecondAccount() {
    const firstLaunch = await createPhoneWithQueuedFavourite(FIRST_EMAIL);
    await firstLaunch.dispatch(signOut.initiate());
    const phone = await restartPhone(firstLaunch);
    return { phone, result: await signIn(phone, SECOND_EMAIL) };
  }

  it('is told whose data is on the phone', async () => {
    const { result } = await verifySecondAccount();

    expect(result).toEqual({
      status: 'otherAccount',
      previousEmail: FIRST_EMAIL,
    });
  });

  it('is not signed in before the user decides, even after a restart', async () => {
    const { phone } = await verifySecondAccount();

    expect(getSignedInEmail(await restartPhone(phone))).toBeUndefined();
  });

  it('is signed in once the old data is removed', async () => {
    const { phone } = await verifySecondAccount();

    await phone.dispatch(switchAccount.initiate()).unwrap();

    expect(getSignedInEmail(phone)).toBe(SECOND_EMAIL);
  });

  it('receives nothing of the first account', async () => {
    const { phone } = await verifySecondAccount();

    await syncPhones(phone);
    await phone.dispatch(switchAccount.initiate());
    await syncPhones(phone);

    expect(countServerMarks(phone, SECOND_EMAIL)).toBe(0);
  });

  it("receives nothing from the first account's pull that is still in flight", async () => {
    const { first, second: phone } = await createPhonePair();
    await updateMark(first, { favourite: true });
    let accountSwitch: Promise<unknown> | undefined;
    phone.services.http.delayNextResponse(/marks/, async () => {
      await phone.dispatch(signOut.initiate());
      await signIn(phone, SECOND_EMAIL);
      accountSwitch = phone.dispatch(switchAccount.initiate());
    });

    await syncPhones(first, phone);
    await accountSwitch;

    expect(await listMarkedPubIds(phone.documents)).toEqual([]);
  });

  it('is asked again after a removal that was interrupted', async () => {
    const { phone } = await verifySecondAccount();
    jest
      .spyOn(phone.services.keyValueStore, 'clear')
      .mockRejectedValueOnce(new Error('interrupted'));
    await phone.dispatch(switchAccount.initiate());

    const result = await signIn(await restartPhone(phone), SECOND_EMAIL);

    expect(result.status).toBe('otherAccount');
  });

  it("does not inherit the first account's consent to drink sync", async () => {
    const { phone } = await verifySecondAccount();

    await phone.dispatch(switchAccount.initiate());

    expect(selectSettings(phone.store.getState()).syncDrinks).toBe(false);
  });

  it("leaves the first account's data when the user cancels", async () => {
    const { phone } = await verifySecondAccount();

    await phone.dispatch(cancelSignIn.initiate());

    expect(await listMarkedPubIds(phone.documents)).toEqual(['node/1']);
  });

  it('has its token revoked when the user cancels', async () => {
    const { phone } = await verifySecondAccount();

    await phone.dispatch(cancelSignIn.initiate());

    expect(phone.fakeApi.state.usersByToken.size).toBe(0);
  });
});
