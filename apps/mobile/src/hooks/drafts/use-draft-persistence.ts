import throttle from 'lodash/throttle';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import type { Database } from '@/data/database/database';
import { syncDraft, type EditSession, type FormValues } from '@/data/drafts/edit-session';
import { useDatabase } from '@/hooks/database/use-database';

const DRAFT_WRITE_INTERVAL_MS = 500;

// A failure must not interrupt typing: the values are still in the form, and Save reports its own failure.
function trySyncDraft<TValues extends FormValues>(
  database: Database,
  session: EditSession<TValues>,
  values: TValues,
): void {
  try {
    syncDraft(database, session, values);
  } catch (error) {
    console.warn('Draft write failed', error);
  }
}

/** Keeps the session's draft equal to the form's values. Returns the function that deletes the draft and stops. */
export function useDraftPersistence<TValues extends FormValues>(
  session: EditSession<TValues>,
  { subscribe, getValues }: UseFormReturn<TValues>,
): () => void {
  const database = useDatabase();
  const isStoppedRef = useRef(false);

  const persistValues = useEffectEvent(() => {
    if (!isStoppedRef.current) trySyncDraft(database, session, getValues());
  });

  useEffect(() => {
    const scheduleWrite = throttle(() => persistValues(), DRAFT_WRITE_INTERVAL_MS, { leading: false });
    const unsubscribeFromForm = subscribe({ formState: { values: true }, callback: scheduleWrite });
    const appStateSubscription = AppState.addEventListener('change', scheduleWrite.flush);
    return () => {
      unsubscribeFromForm();
      appStateSubscription.remove();
      scheduleWrite.flush();
    };
  }, [subscribe]);

  return () => {
    isStoppedRef.current = true;
    trySyncDraft(database, session, session.baseValues);
  };
}
