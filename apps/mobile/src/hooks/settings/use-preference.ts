import { useValue } from '@legendapp/state/react';

import { preferences$, updatePreferences, type Preferences } from '@/data/settings/preferences';

export function usePreference<TKey extends keyof Preferences>(
  key: TKey,
): [Preferences[TKey], (value: Preferences[TKey]) => void] {
  const value = useValue(() => preferences$.get()[key]);
  return [value, (newValue) => updatePreferences({ [key]: newValue })];
}
