import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { createStylesHook } from '@/hooks/ui/use-theme';
import { formatJokeDuration } from '@/lib/jokes/joke-duration';

import { JokeDurationSheet } from './joke-duration-sheet';

interface JokeDurationButtonProps {
  durationSec: number;
  getNotes: () => string;
  onChange: (durationSec: number) => void;
}

export function JokeDurationButton({ durationSec, getNotes, onChange }: JokeDurationButtonProps): ReactNode {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const isTimed = durationSec > 0;
  const label = isTimed ? formatJokeDuration(durationSec) : 'untimed';

  function openDurationSheet(): void {
    openSheet(<JokeDurationSheet notes={getNotes()} initialSec={durationSec} onConfirm={onChange} />);
  }

  return (
    <Touchable aria-label={`Duration, ${label}`} onPress={openDurationSheet} style={styles.button}>
      <Icon icon={Timer} size={18} />
      <AppText
        variant={isTimed ? 'bodyStrong' : 'secondaryStrong'}
        color={isTimed ? 'foreground' : 'foregroundMuted'}
        isTabular
      >
        {label}
      </AppText>
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.controlFill,
  },
}));
