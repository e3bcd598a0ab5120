import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/list-group-row';
import { usePreference } from '@/hooks/settings/use-preference';

export function BackgroundRecordingSwitch(): ReactNode {
  const [isEnabled, setIsEnabled] = usePreference('isBackgroundRecordingEnabled');
  return <SwitchRow label="Keep recording when the screen is locked" isChecked={isEnabled} onChange={setIsEnabled} />;
}
