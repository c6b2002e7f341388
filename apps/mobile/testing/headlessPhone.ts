// Runs the app's store, storage and sync in plain Node against a real API. Imports no React Native.
import axios from 'axios';

import { FaultyHttp } from '../dev/fakeApi/faultyHttp';
import {
  createStandInAppLifecycle,
  createStandInConnectivity,
} from '../dev/standIns/deviceState';
import { createStandInLocation } from '../dev/standIns/location';
import {
  createStandInKeychain,
  createStandInKeyValueStore,
} from '../dev/standIns/storage';
import {
  createStandInFiles,
  createStandInShare,
} from '../dev/standIns/transfer';
import type { Credentials } from '../src/storage/session';
import { createStore } from '../src/store/createStore';
import type { StoreServices } from '../src/store/dependencies';
import { startSession } from '../src/store/sessionSlice';
import { saveSettings } from '../src/store/settingsSlice';
import { startApp } from '../src/store/startupSlice';

interface HeadlessPhoneOptions extends Pick<StoreServices, 'clock' | 'sqlite'> {
  apiUrl: string;
  credentials: Credentials;
}

/** Signs in through the dev server, which exposes the emailed code. */
export async function fetchCredentials(
  apiUrl: string,
  email: string,
): Promise<Credentials> {
  const client = axios.create({ baseURL: apiUrl });
  await client.post('/auth/code', { email });
  const { data: mail } = await client.get('/dev/sign-in-code', {
    params: { email },
  });
  const { data } = await client.post('/auth/verify', {
    email,
    code: mail.code,
  });
  return { token: data.token, account: { userId: data.userId, email } };
}

async function launchStore(services: StoreServices) {
  const { dispatch } = createStore(services);
  await dispatch(startApp());
  return dispatch((_dispatch, _getState, dependencies) => ({
    ...dependencies,
    dispatch,
  }));
}

/** A signed-in phone with drink sync on. It syncs only when `syncEngine.runSync` is called. */
export async function createHeadlessPhone({
  apiUrl,
  credentials,
  clock,
  sqlite,
}: HeadlessPhoneOptions) {
  const http = new FaultyHttp({ apiUrl, adapter: axios.getAdapter('http') });
  const services: StoreServices = {
    appLifecycle: createStandInAppLifecycle(),
    clock,
    connectivity: createStandInConnectivity(),
    files: createStandInFiles(),
    http,
    keychain: createStandInKeychain(createStandInKeyValueStore()),
    keyValueStore: createStandInKeyValueStore(),
    location: createStandInLocation(clock),
    share: createStandInShare(),
    sockets: { openSocket: () => ({ sendMessage() {}, close() {} }) },
    sqlite,
  };
  const { dispatch } = createStore(services);
  await dispatch(saveSettings({ ageConfirmed: true, syncDrinks: true }));
  await dispatch(startSession(credentials));

  return {
    http,
    app: await launchStore(services),
    async restartApp() {
      this.app = await launchStore(services);
    },
  };
}

export type HeadlessPhone = Awaited<ReturnType<typeof createHeadlessPhone>>;
