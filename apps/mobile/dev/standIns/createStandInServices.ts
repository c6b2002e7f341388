import { AxiosError } from 'axios';
import { View } from 'react-native';
import type { Services } from '../../src/services/Services';
import {
  createStandInAppLifecycle,
  createStandInBackButton,
  createStandInClock,
  createStandInConnectivity,
} from './deviceState';
import { createStandInLinks } from './links';
import { createStandInLocation } from './location';
import { createStandInSqlite } from './sqlite';
import { StandInDateTimePicker } from './StandInDateTimePicker';
import { StandInMapView } from './StandInMapView';
import { createStandInKeychain, createStandInKeyValueStore } from './storage';
import {
  createStandInClipboard,
  createStandInFiles,
  createStandInShare,
} from './transfer';

type NetworkServices = Pick<Services, 'http' | 'sockets'>;

const UNREACHABLE_NETWORK: NetworkServices = {
  http: {
    apiUrl: 'https://api.ginnel.invalid',
    adapter: () =>
      Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
  },
  sockets: { openSocket: () => ({ sendMessage() {}, close() {} }) },
};

/** In-memory services, each with extra methods through which a test controls it. */
export function createStandInServices({ http, sockets } = UNREACHABLE_NETWORK) {
  const clock = createStandInClock();

  return {
    appLifecycle: createStandInAppLifecycle(),
    appVersion: '1.0.0',
    backButton: createStandInBackButton(),
    clipboard: createStandInClipboard(),
    clock,
    connectivity: createStandInConnectivity(),
    files: createStandInFiles(),
    haptics: { playFeedback() {} },
    http,
    keychain: createStandInKeychain(createStandInKeyValueStore()),
    keyValueStore: createStandInKeyValueStore(),
    links: createStandInLinks(),
    location: createStandInLocation(clock),
    share: createStandInShare(),
    sockets,
    sqlite: createStandInSqlite(),
    systemUi: { setAppearance() {} },
    BlurView: View,
    DateTimePicker: StandInDateTimePicker,
    MapView: StandInMapView,
  } satisfies Services;
}
