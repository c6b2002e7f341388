import { BackHandler } from 'react-native';
import type { BackButtonService } from '../backButton';

export const nativeBackButton: BackButtonService = {
  subscribe(onPress) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
