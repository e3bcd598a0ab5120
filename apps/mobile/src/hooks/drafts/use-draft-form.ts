import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router';
import isEqual from 'lodash/isEqual';
import { useDeferredValue, useState } from 'react';
import { useForm, useWatch, type DefaultValues, type UseFormReturn } from 'react-hook-form';

import {
  commitEditSession,
  startEditSession,
  type EditSessionOptions,
  type FormValues,
} from '@/data/drafts/edit-session';
import { useDatabase } from '@/hooks/database/use-database';
import { useDatabaseMutation } from '@/hooks/database/use-database-mutation';
import { useToaster } from '@/hooks/ui/use-toaster';

import { describeDraftConflict } from './draft-conflict-message';
import { useDraftPersistence } from './use-draft-persistence';

/** Each action ends by continuing the navigation that was blocked. */
export interface UnsavedChangesActions {
  onSave: () => void;
  onDiscard: () => void;
}

export type LeaveBlockedHandler = (actions: UnsavedChangesActions) => void;

interface DraftFormOptions<TValues extends FormValues> extends EditSessionOptions<TValues> {
  /** Called instead of leaving the screen while the form has unsaved changes. */
  onLeaveBlocked: LeaveBlockedHandler;
}

export interface DraftForm<TValues extends FormValues> {
  form: UseFormReturn<TValues>;
  /** Whether the record existed when the editor opened. */
  hasRecord: boolean;
  isDraftRestored: boolean;
  /** True if `recordId` has neither a live record nor a draft. */
  isMissing: boolean;
  /** Validates and saves. On success calls `navigate`, which must leave the screen. */
  saveAndLeave: (navigate: (recordId: string) => void) => void;
  /** Deletes the draft and calls `navigate`, which must leave the screen. */
  discardAndLeave: (navigate: () => void) => void;
}

/** An editor's form, whose unsaved values survive process death. The options are read once, on mount. */
export function useDraftForm<TValues extends FormValues>(options: DraftFormOptions<TValues>): DraftForm<TValues> {
  const database = useDatabase();
  const { displayToast } = useToaster();
  // Read directly, because a cached query could start the form from stale values.
  const [session] = useState(() => startEditSession(database, options));
  const [isLeaving, setIsLeaving] = useState(false);

  const form = useForm<TValues>({
    defaultValues: session.initialValues as DefaultValues<TValues>,
    resolver: zodResolver(session.adapter.formSchema),
  });
  const hasChanges = useWatch({ control: form.control, compute: (values) => !isEqual(values, session.baseValues) });
  const clearDraft = useDraftPersistence(session, form);
  const saveMutation = useDatabaseMutation((_database, values: TValues) =>
    commitEditSession(database, session, values),
  );

  function endSession(): void {
    clearDraft();
    setIsLeaving(true);
  }

  function saveValues(onSaved: (recordId: string) => void): void {
    if (isLeaving || saveMutation.isPending) return;
    const submitForm = form.handleSubmit((values) =>
      saveMutation.mutate(values, {
        onSuccess: ({ recordId, conflict }) => {
          onSaved(recordId);
          if (conflict) displayToast({ message: describeDraftConflict(conflict) });
        },
      }),
    );
    void submitForm();
  }

  // Deferred, because the guard re-renders the navigator, which would delay the first keystroke.
  const isGuarded = useDeferredValue(hasChanges);
  const allowRemoval = usePreventRemove(isGuarded && !isLeaving, ({ repeat }) => {
    function resumeNavigation(): void {
      endSession();
      repeat();
    }
    options.onLeaveBlocked({ onSave: () => saveValues(resumeNavigation), onDiscard: resumeNavigation });
  });

  function discardAndLeave(navigate: () => void): void {
    endSession();
    allowRemoval();
    navigate();
  }

  function saveAndLeave(navigate: (recordId: string) => void): void {
    saveValues((recordId) => discardAndLeave(() => navigate(recordId)));
  }

  const { hasRecord, isDraftRestored } = session;
  const isMissing = options.recordId !== null && !hasRecord && !isDraftRestored;
  return { form, hasRecord, isDraftRestored, isMissing, saveAndLeave, discardAndLeave };
}
