import type { ComponentType } from 'react';
import type { AppLifecycleService } from './appLifecycle';
import type { BackButtonService } from './backButton';
import type { BlurViewProps } from './blur';
import type { ClipboardService } from './clipboard';
import type { Clock } from './clock';
import type { ConnectivityService } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { HttpService } from './http';
import type { KeychainService } from './keychain';
import type { KeyValueStore } from './keyValueStore';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { ShareService } from './share';
import type { SocketService } from './sockets';
import type { SqliteService } from './sqlite';
import type { SystemUiService } from './systemUi';

/** Every device capability that the app uses. An entry point builds these and passes them to `App`. */
export interface Services {
  appLifecycle: AppLifecycleService;
  appVersion: string;
  backButton: BackButtonService;
  clipboard: ClipboardService;
  clock: Clock;
  connectivity: ConnectivityService;
  files: FileService;
  haptics: HapticsService;
  http: HttpService;
  keychain: KeychainService;
  keyValueStore: KeyValueStore;
  links: LinkService;
  location: LocationService;
  share: ShareService;
  sockets: SocketService;
  sqlite: SqliteService;
  systemUi: SystemUiService;
  BlurView: ComponentType<BlurViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
