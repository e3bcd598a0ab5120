import { zodResolver } from '@hookform/resolvers/zod';
import { requestCodeBodySchema } from '@setlight/schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ControlledTextField } from '@/components/ui/controlled-text-field';
import type { CodeRequest } from '@/data/backup/backup-store';
import { useRequestCode } from '@/hooks/backup/use-account-mutations';

import { describeFailure } from './failure-messages';
import { SignInLayout } from './sign-in-layout';

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent: (codeRequest: CodeRequest) => void;
}

export function EmailForm({ defaultEmail, onCodeSent }: EmailFormProps): ReactNode {
  const request = useRequestCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(requestCodeBodySchema),
    defaultValues: { email: defaultEmail },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (request.isPending) return;
    request.mutate(email, {
      onSuccess: (codeRequest) => onCodeSent(codeRequest),
      onError: (error) => setError('email', { message: describeFailure(error) }),
    });
  });

  return (
    <SignInLayout
      title="Never lose a bit"
      message="Back up your jokes, set lists and shows, and bring them to your other devices. No password: we e-mail you a code."
    >
      <ControlledTextField
        control={control}
        name="email"
        label="E-mail address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={() => void submitEmail()}
      />
      <Button label="Send code" isBusy={request.isPending} onPress={() => void submitEmail()} />
      <AppText variant="secondary" color="foregroundMuted">
        A new address gets a new account. Setlight never uploads your recordings.
      </AppText>
    </SignInLayout>
  );
}
