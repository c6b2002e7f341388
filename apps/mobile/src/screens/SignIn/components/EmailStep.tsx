import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextButton } from '../../../components/TextButton';
import { TextField } from '../../../components/TextField';
import { emailFormSchema, type SignInReason } from '../../../domain/signIn';
import { useRequestCodeMutation } from '../../../store/account/signInApi';
import { describeSignInError } from '../describeSignInError';
import { StepHeader } from './StepHeader';

const TITLES: Record<SignInReason, string> = {
  share: 'Share your crawl',
  join: 'Join the crawl',
  report: 'Send your report',
  sync: 'Sync your phones',
};

interface EmailStepProps {
  reason: SignInReason | undefined;
  initialEmail: string;
  hasIcon: boolean;
  onContinue: (email: string) => void;
}

export function EmailStep({
  reason,
  initialEmail,
  hasIcon,
  onContinue,
}: EmailStepProps) {
  const [requestCode, { error, isLoading }] = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    // The keyboard's Send key stays enabled, and a second code would cancel the first.
    if (isLoading) {
      return;
    }
    const result = await requestCode(email);
    if (!result.error) {
      onContinue(email);
    }
  });

  return (
    <>
      <StepHeader
        icon={hasIcon && <AppIcon size={72} />}
        title={reason ? TITLES[reason] : 'Welcome to Ginnel'}
      >
        New or returning, we'll email you a code. No password needed.
      </StepHeader>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Email"
            placeholder="you@example.com"
            value={field.value}
            error={
              fieldState.error?.message ?? (error && describeSignInError(error))
            }
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={() => sendCode()}
          />
        )}
      />
      <Button label="Email me a code" isBusy={isLoading} onPress={sendCode} />
      <TextButton
        label="I already have a code"
        onPress={handleSubmit(({ email }) => onContinue(email))}
      />
      <AppText variant="metadata" color="textMuted" align="center">
        Drinks only sync if you turn that on.
      </AppText>
    </>
  );
}
