import type { SignInReason } from '../domain/signIn';
import { AboutScreen } from '../screens/About/AboutScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { MODAL_SCREEN_OPTIONS, RootStack } from './RootStack';

export type SettingsParamList = {
  About: undefined;
  SignIn: { reason: SignInReason } | undefined;
};

export const settingsRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="About" component={AboutScreen} />
    <RootStack.Screen
      name="SignIn"
      component={SignInScreen}
      options={MODAL_SCREEN_OPTIONS}
    />
  </RootStack.Group>
);
