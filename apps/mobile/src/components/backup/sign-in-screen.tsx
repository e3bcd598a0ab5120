import { useState, type ReactNode } from 'react';

import { StackHeader } from '@/components/navigation/stack-header';
import { Screen } from '@/components/ui/screen';
import type { CodeRequest } from '@/data/backup/backup-store';
import { useBackupState } from '@/hooks/backup/use-backup-state';
import { isCodeExpired } from '@/lib/backup/sign-in-code';

import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

export function SignInScreen(): ReactNode {
  const { codeRequest: storedRequest, accountEmail } = useBackupState();
  // A code that is still valid reopens its form, also after a restart.
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(() =>
    storedRequest && !isCodeExpired(storedRequest.requestedAt) ? storedRequest : null,
  );

  return (
    <Screen>
      <StackHeader title="Sign in" />
      {codeRequest ? (
        <CodeForm codeRequest={codeRequest} onCodeSent={setCodeRequest} onChangeEmail={() => setCodeRequest(null)} />
      ) : (
        <EmailForm defaultEmail={storedRequest?.email ?? accountEmail ?? ''} onCodeSent={setCodeRequest} />
      )}
    </Screen>
  );
}
