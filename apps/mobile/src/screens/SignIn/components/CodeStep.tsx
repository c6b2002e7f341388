import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import { useState } from 'react';
import { View } from 'react-native';

import { classifyError } from '../../../api/errors';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CodeInput } from '../../../components/CodeInput';
import { IconTile } from '../../../components/IconTile';
import { TextButton } from '../../../components/TextButton';
import { useToast } from '../../../components/ToastProvider';
import { useAnnouncement } from '../../../components/useAnnouncement';
import {
  extractSignInCode,
  findSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '../../../domain/signIn';
import { useServices } from '../../../services/ServicesContext';
import { useVerifyCodeMutation } from '../../../store/account/signInApi';
import { describeSignInError } from '../describeSignInError';
import { OtherAccountDialog } from './OtherAccountDialog';
import { ResendButton } from './ResendButton';
import { StepHeader } from './StepHeader';

interface CodeStepProps {
  email: string;
  hasIcon: boolean;
  onChangeEmail: () => void;
}

export function CodeStep({ email, hasIcon, onChangeEmail }: CodeStepProps) {
  const { clipboard, haptics } = useServices();
  const showToast = useToast();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const { data: outcome, error, isLoading } = verification;
  const errorText = error && describeSignInError(error);
  useAnnouncement(errorText);

  async function submitCode(completeCode: string) {
    const result = await verifyCode({ email, code: completeCode });
    haptics.playFeedback(result.error ? 'error' : 'success');
    if (result.error && classifyError(result.error).kind === 'rejected') {
      setCode('');
    }
  }

  function handleChange(text: string) {
    const nextCode = extractSignInCode(text, code);
    if (isLoading || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    } else {
      verification.reset();
    }
  }

  async function pasteCode() {
    const copiedCode = findSignInCode(await clipboard.getText());
    if (copiedCode === null) {
      showToast({ message: 'Copy the code from the email first' });
    } else {
      handleChange(copiedCode);
    }
  }

  function clearCode() {
    setCode('');
    verification.reset();
  }

  return (
    <>
      <StepHeader
        icon={
          hasIcon && <IconTile icon={faEnvelope} tone="primary" size={72} />
        }
        title="Check your email"
      >
        Enter the code we sent to{'\n'}
        <AppText weight="semiBold">{email}</AppText>
        {'\n'}It lasts 10 minutes.
      </StepHeader>
      <CodeInput
        accessibilityLabel="6-digit code"
        value={code}
        length={SIGN_IN_CODE_LENGTH}
        hasError={error !== undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={handleChange}
      />
      {errorText !== undefined && (
        <AppText role="alert" variant="small" color="dangerText" align="center">
          {errorText}
        </AppText>
      )}
      {code.length === SIGN_IN_CODE_LENGTH ? (
        <Button
          label="Sign in"
          isBusy={isLoading}
          onPress={() => submitCode(code)}
        />
      ) : (
        <Button
          label="Paste code"
          variant="secondary"
          icon={faPaste}
          onPress={pasteCode}
        />
      )}
      <View>
        <ResendButton email={email} onSent={clearCode} />
        <TextButton label="Use a different email" onPress={onChangeEmail} />
      </View>
      {outcome?.status === 'otherAccount' && (
        <OtherAccountDialog previousEmail={outcome.previousEmail} />
      )}
    </>
  );
}
