import { getAdapter } from 'axios';
import { version } from '../../app.json';
import { systemClock } from '../../src/services/native/clock';
import { webSockets } from '../../src/services/native/sockets';
import { SolidBlurView } from '../../src/services/native/SolidBlurView';
import type { Services } from '../../src/services/Services';
import { StandInDateTimePicker } from '../standIns/StandInDateTimePicker';
import { createStandInKeychain } from '../standIns/storage';
import {
  createPreviewAppLifecycle,
  createPreviewBackButton,
  createPreviewConnectivity,
} from './deviceState';
import { createPreviewKeyValueStore } from './keyValueStore';
import { createPreviewLinks } from './links';
import { previewLocation } from './location';
import { LeafletMapView } from './map/LeafletMapView';
import { previewSqlite } from './sqlite';
import { previewClipboard, previewFiles, previewShare } from './transfer';

export function createPreviewServices(): Services {
  return {
    appLifecycle: createPreviewAppLifecycle(),
    appVersion: version,
    backButton: createPreviewBackButton(),
    clipboard: previewClipboard,
    clock: systemClock,
    connectivity: createPreviewConnectivity(),
    files: previewFiles,
    haptics: { playFeedback() {} },
    // Vite forwards /api to the API server.
    http: {
      apiUrl: `${window.location.origin}/api`,
      adapter: getAdapter('xhr'),
    },
    keychain: createStandInKeychain(createPreviewKeyValueStore('keychain:')),
    keyValueStore: createPreviewKeyValueStore('storage:'),
    links: createPreviewLinks(),
    location: previewLocation,
    share: previewShare,
    sockets: webSockets,
    sqlite: previewSqlite,
    systemUi: { setAppearance() {} },
    BlurView: SolidBlurView,
    DateTimePicker: StandInDateTimePicker,
    MapView: LeafletMapView,
  };
}
