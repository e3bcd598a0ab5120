import type { ReactNode } from 'react';

import { DurationSheet } from '@/components/ui/duration-sheet';
import { ButtonRow } from '@/components/ui/list-group-row';
import { usePreference } from '@/hooks/settings/use-preference';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { formatDuration, SECONDS_PER_HOUR } from '@/lib/duration';

const PRESET_MINUTES = [1, 2, 3, 5];
const MAX_OFFSET_SEC = SECONDS_PER_HOUR - 1;

export function TimeWarningRow(): ReactNode {
  const [warningOffsetSec, setWarningOffsetSec] = usePreference('warningOffsetSec');
  const openSheet = useOpenSheet();
  const isEnabled = warningOffsetSec > 0;

  function openOffsetSheet(): void {
    openSheet(
      <DurationSheet
        title="The light"
        message="How long before your target do you want it?"
        initialSec={warningOffsetSec}
        maxSec={MAX_OFFSET_SEC}
        presetMinutes={PRESET_MINUTES}
        onConfirm={setWarningOffsetSec}
        clearAction={isEnabled ? { label: 'Turn off', onPress: () => setWarningOffsetSec(0) } : undefined}
      />,
    );
  }

  const valueLabel = isEnabled ? `${formatDuration(warningOffsetSec)} before` : 'Off';
  return <ButtonRow label="The light" valueLabel={valueLabel} onPress={openOffsetSheet} />;
}
