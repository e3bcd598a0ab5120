import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { waitForNextPaint } from './next-paint';
import { useToaster } from './use-toaster';

interface BlockingMutationOptions<TVariables, TResult> {
  run: (variables: TVariables) => TResult | Promise<TResult>;
  /** Shown in a toast if `run` fails. */
  errorMessage: string;
  /** Also called if the component has unmounted. */
  onSuccess?: (result: TResult) => void;
}

/** A mutation that may block the JavaScript thread. `run` starts once the pending state has been drawn. */
export function useBlockingMutation<TVariables = void, TResult = void>({
  run,
  errorMessage,
  onSuccess,
}: BlockingMutationOptions<TVariables, TResult>): UseMutationResult<TResult, Error, TVariables> {
  const { displayToast } = useToaster();
  return useMutation({
    mutationFn: async (variables: TVariables) => {
      await waitForNextPaint();
      return run(variables);
    },
    onSuccess: (result) => onSuccess?.(result),
    onError: (error) => {
      console.warn('Blocking mutation failed', error);
      displayToast({ tone: 'error', message: errorMessage });
    },
  });
}
