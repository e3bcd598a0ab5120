import { observable, syncState, when } from '@legendapp/state';
import { observablePersistAsyncStorage } from '@legendapp/state/persist-plugins/async-storage';
import { syncObservable } from '@legendapp/state/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppearancePreference } from '@/constants/theme';
import type { JokeSortOrder } from '@/lib/jokes/joke-sort-order';

export interface Preferences {
  appearance: AppearancePreference;
  /** How long before the target length the time warning starts. 0 disables it. */
  warningOffsetSec: number;
  isBackgroundRecordingEnabled: boolean;
  jokeSortOrder: JokeSortOrder;
  /** The e-mail address of the last export. */
  exportRecipient: string;
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  warningOffsetSec: 60,
  isBackgroundRecordingEnabled: false,
  jokeSortOrder: 'manual',
  exportRecipient: '',
};

export const preferences$ = observable<Preferences>({ ...DEFAULT_PREFERENCES });

syncObservable(preferences$, {
  persist: { name: 'preferences', plugin: observablePersistAsyncStorage({ AsyncStorage }) },
});

export async function waitForPreferences(): Promise<void> {
  await when(syncState(preferences$).isPersistLoaded);
}

export function updatePreferences(changes: Partial<Preferences>): void {
  preferences$.assign(changes);
}
