import { router } from 'expo-router';

import { useToaster, type ToastContent } from '@/hooks/ui/use-toaster';
import { getFailureReason, type FailureReason } from '@/lib/backup/backup-error';

import { describeFailure, FAILURE_MESSAGES } from './failure-messages';

interface FailureToasts {
  reportQueuedBackup: (reason: FailureReason) => void;
  /** `summary` is a sentence that says what did not happen. */
  reportFailure: (summary: string, error: unknown) => void;
}

function openSignIn(): void {
  router.navigate('/settings/sign-in');
}

const TOAST_ACTIONS: Partial<Record<FailureReason, ToastContent['action']>> = {
  signedOut: { label: 'Sign in', onPress: openSignIn },
};

/** Each function displays the reason, and opens sign-in if the server has refused the token. */
export function useFailureToasts(): FailureToasts {
  const { displayToast } = useToaster();

  function reportReason(reason: FailureReason, content: ToastContent): void {
    displayToast({ ...content, action: TOAST_ACTIONS[reason] });
    if (reason === 'unauthorized') openSignIn();
  }

  return {
    reportQueuedBackup: (reason) => reportReason(reason, { message: `Backup queued. ${FAILURE_MESSAGES[reason]}` }),
    reportFailure: (summary, error) =>
      reportReason(getFailureReason(error), { tone: 'error', message: `${summary} ${describeFailure(error)}` }),
  };
}
