import type { AxiosAdapter } from 'axios';

export interface HttpService {
  /** Absolute, without a trailing slash. */
  apiUrl: string;
  adapter: AxiosAdapter;
}
