import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { StackScreen } from '../../components/StackScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme/metrics';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code'>('email');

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
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {step === 'email' ? (
          <EmailStep
            reason={route.params?.reason}
            initialEmail={email}
            onContinue={showCodeStep}
          />
        ) : (
          <CodeStep email={email} onChangeEmail={() => setStep('email')} />
        )}
        {!isOnline && (
          <Banner
            icon={faCloud}
            tone="neutral"
            message="You're offline. Connect to sign in."
          />
        )}
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.section,
    // Balances the header, so that the form is centred on the screen.
    paddingBottom: spacing.section + sizes.button,
  },
});
