import type { Appearance } from '../theme/ThemeContext';

export interface SystemUiService {
  /** Themes what the platform draws inside the app, such as its dialogs. */
  setAppearance(appearance: Appearance): void;
}
