import { createFakeApi, type FakeApi } from '../dev/fakeApi/fakeApi';
import { FaultyHttp } from '../dev/fakeApi/faultyHttp';
import { SAMPLE_PUBS } from '../dev/fakeApi/sampleData';
import { createStandInServices } from '../dev/standIns/createStandInServices';
import { createStandInClock } from '../dev/standIns/deviceState';
import type { Pub } from '../src/domain/pubs/pub';
import type { Settings } from '../src/domain/settings';
import type { Services } from '../src/services/Services';
import { savePubs } from '../src/storage/pubs/pubRepository';
import { signInApi } from '../src/store/account/signInApi';
import { baseApi } from '../src/store/baseApi';
import { createStore } from '../src/store/createStore';
import { saveSettings } from '../src/store/settingsSlice';
import { startApp } from '../src/store/startupSlice';
import { buildCrawl } from './crawlFactory';
import { joinCrawl, saveAndShareCrawl } from './phoneActions';

interface PhoneOptions {
  /** Pass another phone's `fakeApi` to share its server. */
  fakeApi?: FakeApi;
  /** The pubs that a new `fakeApi` serves. */
  pubs?: Pub[];
  /** The pubs that are already in the phone's database. */
  cachedPubs?: Pub[];
  settings?: Partial<Settings>;
  /** Signs in with this address. */
  email?: string;
}

const cleanups: (() => void)[] = [];

afterEach(() => cleanups.splice(0).forEach(cleanup => cleanup()));

/** The stand-ins of a fresh install, connected to a fake API. */
export function createPhoneServices(options: PhoneOptions = {}) {
  const standIns = createStandInServices();
  const {
    pubs = SAMPLE_PUBS,
    fakeApi = createFakeApi({ clock: standIns.clock, pubs }),
  } = options;
  const services = {
    ...standIns,
    http: new FaultyHttp(fakeApi.http),
    sockets: fakeApi.sockets,
  };
  return { services, fakeApi };
}

function createTestStore(services: Services) {
  const store = createStore(services);
  // Cancels RTK Query's cache timers, which would keep Jest running.
  cleanups.push(() => store.dispatch(baseApi.util.resetApiState()));
  const { database, documents, syncEngine } = store.dispatch(
    (_dispatch, _getState, dependencies) => dependencies,
  );
  cleanups.push(() => syncEngine.setEnabled(false));
  return { store, dispatch: store.dispatch, database, documents, syncEngine };
}

/** A started app, past the age gate, with no screen. It syncs by itself only once rendered. */
export async function createPhone(options: PhoneOptions = {}) {
  const { services, fakeApi } = createPhoneServices(options);
  const phone = { services, fakeApi, ...createTestStore(services) };
  await phone.dispatch(
    saveSettings({ locationExplained: true, ...options.settings }),
  );
  await phone.dispatch(startApp({ confirmsAge: true }));
  await savePubs(
    phone.database,
    options.cachedPubs ?? [],
    services.clock.getNow().toISOString(),
  );
  if (options.email) {
    await signIn(phone, options.email);
  }
  return phone;
}

export type Phone = ReturnType<typeof createPhoneServices> &
  ReturnType<typeof createTestStore>;

/** Two phones on one account, with drink sync on. Only `first` has the sample pubs cached. */
export async function createPhonePair() {
  const serverClock = createStandInClock();
  const options = {
    fakeApi: createFakeApi({ clock: serverClock }),
    email: 'sam@example.com',
    settings: { syncDrinks: true },
  };
  const first = await createPhone({ ...options, cachedPubs: SAMPLE_PUBS });
  const second = await createPhone(options);
  const clocks = [serverClock, first.services.clock, second.services.clock];
  const setNow = (now: string) => clocks.forEach(clock => clock.setNow(now));
  return { first, second, setNow };
}

/** Two accounts on two phones, and a three-stop crawl that one has shared and the other has joined. */
export async function createCrawlGroup() {
  const owner = await createPhone({
    email: 'owner@example.com',
    cachedPubs: SAMPLE_PUBS,
  });
  const member = await createPhone({
    email: 'member@example.com',
    fakeApi: owner.fakeApi,
  });
  const crawl = await saveAndShareCrawl(owner, buildCrawl());
  await joinCrawl(member, crawl);
  return { owner, member, crawl };
}

/** Keeps the phone's storage and discards everything in memory. */
export async function restartPhone(phone: Phone): Promise<Phone> {
  const restartedPhone = { ...phone, ...createTestStore(phone.services) };
  await restartedPhone.dispatch(startApp());
  return restartedPhone;
}

/** The code of the latest sign-in email to `email`. */
export function getSignInCode(
  { fakeApi }: Pick<Phone, 'fakeApi'>,
  email: string,
): string {
  const code = fakeApi.state.signInCodesByEmail.get(email);
  if (code === undefined) {
    throw new Error(`no sign-in code was sent to ${email}`);
  }
  return code;
}

export async function signIn(phone: Phone, email: string) {
  const { requestCode, verifyCode } = signInApi.endpoints;
  await phone.dispatch(requestCode.initiate(email)).unwrap();
  const code = getSignInCode(phone, email);
  return phone.dispatch(verifyCode.initiate({ email, code })).unwrap();
}

/** Runs a full sync on each phone in turn. A failed run is not an error. */
export async function syncPhones(...phones: Phone[]): Promise<void> {
  for (const phone of phones) {
    await phone.syncEngine.runSync('pushAndPull');
  }
}
