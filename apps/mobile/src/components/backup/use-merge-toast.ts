import { router } from 'expo-router';

import { useToaster } from '@/hooks/ui/use-toaster';
import type { MergeSummary } from '@/lib/merge/merge-summary';

import { describeMerge } from './merge-message';

/** Returns the function that says what a merge brought, and offers to open the first joke that it copied. */
export function useMergeToast(): (summary: MergeSummary) => void {
  const { displayToast } = useToaster();

  return (summary) => {
    const message = describeMerge(summary);
    const [copy] = summary.conflictCopies;
    const action = copy && { label: 'Open', onPress: () => router.push(`/jokes/${copy.id}`) };
    if (message !== '') displayToast({ tone: copy ? 'info' : 'success', message, action });
  };
}
