import type { Coordinate } from '../domain/geo';
import type { Unsubscribe } from './subscription';

export interface LinkService {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens walking directions in the phone's maps app, passing only the destination. */
  openDirections(destination: Coordinate): Promise<void>;
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  watchIncomingUrls(listener: (url: string) => void): Unsubscribe;
}
