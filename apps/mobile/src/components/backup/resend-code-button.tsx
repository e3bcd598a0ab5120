import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/text-button';
import type { CodeRequest } from '@/data/backup/backup-store';
import { useRequestCode } from '@/hooks/backup/use-account-mutations';
import { useResendDelaySec } from '@/hooks/backup/use-resend-delay-sec';
import { useToaster } from '@/hooks/ui/use-toaster';
import { formatDuration } from '@/lib/duration';

interface ResendCodeButtonProps {
  codeRequest: CodeRequest;
  onCodeSent: (codeRequest: CodeRequest) => void;
  onError: (error: unknown) => void;
}

export function ResendCodeButton({ codeRequest, onCodeSent, onError }: ResendCodeButtonProps): ReactNode {
  const request = useRequestCode();
  const delaySec = useResendDelaySec(codeRequest.requestedAt);
  const { displayToast } = useToaster();

  function handleSuccess(newRequest: CodeRequest): void {
    displayToast({ tone: 'success', message: 'A new code is on its way.' });
    onCodeSent(newRequest);
  }

  if (delaySec > 0) {
    return (
      <AppText variant="secondary" color="foregroundMuted" isTabular>
        {`New code in ${formatDuration(delaySec)}`}
      </AppText>
    );
  }
  return (
    <TextButton
      label="Send a new code"
      disabled={request.isPending}
      onPress={() => request.mutate(codeRequest.email, { onSuccess: handleSuccess, onError })}
    />
  );
}
