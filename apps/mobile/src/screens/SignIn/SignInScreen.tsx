import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { StackScreen } from '../../components/StackScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme/metrics';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

/** Below this viewport height, as with the keyboard open, the icon would push the field out of view. */
const MIN_ICON_VIEWPORT_HEIGHT = 480;

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [hasIcon, setHasIcon] = useState(true);

  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  function showCodeStep(address: string) {
    setEmail(address);
    setStep('code');
  }

  return (
    <StackScreen title="Sign in" backLabel="Cancel">
      {!isOnline && (
        <View style={styles.banner}>
          <Banner
            icon={faCloud}
            tone="neutral"
            message="You're offline. Connect to sign in."
          />
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) =>
          setHasIcon(nativeEvent.layout.height >= MIN_ICON_VIEWPORT_HEIGHT)
        }
      >
        {step === 'email' ? (
          <EmailStep
            hasIcon={hasIcon}
            reason={route.params?.reason}
            initialEmail={email}
            onContinue={showCodeStep}
          />
        ) : (
          <CodeStep
            hasIcon={hasIcon}
            email={email}
            onChangeEmail={() => setStep('email')}
          />
        )}
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.section,
    // Balances the header, so that the form is centred on the screen.
    paddingBottom: spacing.section + sizes.button,
  },
});
