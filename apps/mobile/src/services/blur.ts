import type { StyleProp, ViewStyle } from 'react-native';

/** A background in the current theme: blurred on iOS and solid on Android. */
export interface BlurViewProps {
  style?: StyleProp<ViewStyle>;
}
