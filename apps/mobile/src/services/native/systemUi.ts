import { Appearance } from 'react-native';
import type { SystemUiService } from '../systemUi';

export const nativeSystemUi: SystemUiService = {
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};
