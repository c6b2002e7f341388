import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { version } from '../../../app.json';
import type { Services } from '../Services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { parseApiUrl } from './apiUrl';
import { nativeAppLifecycle } from './appLifecycle';
import { nativeBackButton } from './backButton';
import { nativeClipboard } from './clipboard';
import { systemClock } from './clock';
import { createNativeConnectivity } from './connectivity';
import { nativeFiles } from './files';
import { nativeHaptics } from './haptics';
import { IosBlurView } from './IosBlurView';
import { IosDateTimePicker } from './IosDateTimePicker';
import { nativeKeychain } from './keychain';
import { nativeLinks } from './links';
import { nativeLocation } from './location';
import { GoogleMapView } from './map/GoogleMapView';
import { nativeShare } from './share';
import { webSockets } from './sockets';
import { SolidBlurView } from './SolidBlurView';
import { nativeSqlite } from './sqlite';
import { nativeSystemUi } from './systemUi';

export function createNativeServices(): Services {
  const apiUrl = parseApiUrl(Config.API_URL, !__DEV__);
  const isIos = Platform.OS === 'ios';

  return {
    appLifecycle: nativeAppLifecycle,
    appVersion: version,
    backButton: nativeBackButton,
    clipboard: nativeClipboard,
    clock: systemClock,
    connectivity: createNativeConnectivity(apiUrl),
    files: nativeFiles,
    haptics: nativeHaptics,
    http: { apiUrl, adapter: axios.getAdapter(axios.defaults.adapter) },
    keychain: nativeKeychain,
    keyValueStore: createAsyncStorage('ginnel'),
    links: nativeLinks,
    location: nativeLocation,
    share: nativeShare,
    sockets: webSockets,
    sqlite: nativeSqlite,
    systemUi: nativeSystemUi,
    BlurView: isIos ? IosBlurView : SolidBlurView,
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
    MapView: GoogleMapView,
  };
}
