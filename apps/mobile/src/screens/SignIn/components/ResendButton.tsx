import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TextButton } from '../../../components/TextButton';
import { useToast } from '../../../components/ToastProvider';
import { useRequestCodeMutation } from '../../../store/account/signInApi';
import { sizes } from '../../../theme/metrics';
import { describeSignInError } from '../describeSignInError';
import { useCountdown } from '../hooks/useCountdown';

const RESEND_DELAY_S = 30;

interface ResendButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendButton({ email, onSent }: ResendButtonProps) {
  const showToast = useToast();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const { remainingS, restartCountdown } = useCountdown(RESEND_DELAY_S);

  async function resendCode() {
    const { error } = await requestCode(email);
    if (error) {
      showToast({ message: describeSignInError(error), isError: true });
      return;
    }
    restartCountdown();
    showToast({ message: 'New code sent' });
    onSent();
  }

  if (remainingS > 0) {
    return (
      <View style={styles.countdown}>
        <AppText color="textMuted" align="center" isTabular>
          Send a new code in {remainingS} s
        </AppText>
      </View>
    );
  }
  return (
    <TextButton
      label="Send a new code"
      isDisabled={isLoading}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
