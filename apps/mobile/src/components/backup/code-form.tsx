import { zodResolver } from '@hookform/resolvers/zod';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES, verifyCodeBodySchema } from '@setlight/schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ControlledTextField } from '@/components/ui/controlled-text-field';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { CodeRequest } from '@/data/backup/backup-store';
import { useSignIn } from '@/hooks/backup/use-account-mutations';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { extractCodeDigits } from '@/lib/backup/sign-in-code';

import { describeFailure } from './failure-messages';
import { ResendCodeButton } from './resend-code-button';
import { SignInLayout } from './sign-in-layout';

interface CodeFormProps {
  codeRequest: CodeRequest;
  onCodeSent: (codeRequest: CodeRequest) => void;
  onChangeEmail: () => void;
}

export function CodeForm({ codeRequest, onCodeSent, onChangeEmail }: CodeFormProps): ReactNode {
  const signIn = useSignIn();
  const { goBack } = useScreenNavigation();
  const { control, handleSubmit, getValues, setValue, setError, clearErrors, reset } = useForm({
    resolver: zodResolver(verifyCodeBodySchema),
    defaultValues: { email: codeRequest.email, code: '' },
  });

  function displayError(error: unknown): void {
    setError('code', { message: describeFailure(error) });
  }

  const submitCode = handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials, { onSuccess: goBack, onError: displayError });
  });

  function handleChangeText(text: string): void {
    const code = extractCodeDigits(text);
    // A code allows few attempts, so an extra keystroke must not submit it again.
    if (code === getValues('code')) return;
    setValue('code', code);
    clearErrors();
    if (code.length === SIGN_IN_CODE_LENGTH) void submitCode();
  }

  function handleCodeSent(newRequest: CodeRequest): void {
    reset();
    onCodeSent(newRequest);
  }

  const message = (
    <>
      We sent a {SIGN_IN_CODE_LENGTH}-digit code to <AppText variant="bodyMedium">{codeRequest.email}</AppText>. It
      works for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
    </>
  );

  return (
    <SignInLayout title="Check your e-mail" message={message}>
      <ControlledTextField
        control={control}
        name="code"
        label="Code"
        placeholder={'•'.repeat(SIGN_IN_CODE_LENGTH)}
        variant="screenTitle"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={handleChangeText}
        style={styles.codeInput}
      />
      <Button label="Continue" isBusy={signIn.isPending} onPress={() => void submitCode()} />
      <View style={styles.links}>
        <ResendCodeButton codeRequest={codeRequest} onCodeSent={handleCodeSent} onError={displayError} />
        <TextButton label="Use another address" onPress={onChangeEmail} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  codeInput: { minHeight: 64, letterSpacing: 10, textAlign: 'center', fontVariant: ['tabular-nums'] },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
});
