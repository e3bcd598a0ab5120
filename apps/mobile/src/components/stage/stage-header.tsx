import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useInputName } from '@/hooks/stage/use-recorder';
import { useStageScale } from '@/hooks/stage/use-stage-scale';
import { isUnnamedVenue } from '@/lib/shows/venue';
import type { PerformanceSetup, PerformanceStatus } from '@/lib/stage/active-performance';

import { LockButton, type LockProps } from './lock-button';
import { PausedBanner } from './paused-banner';
import { getFontSizeStyle, MAX_STAGE_FONT_SCALE } from './stage-style';

const STATUS_FONT_SIZE = 17;
const STATUS_ICON_SIZE = 20;
const RECORDING_ICON_SIZE = 12;

interface StatusLabelProps {
  icon: LucideIcon;
  label: string;
  detail?: string | null;
  isRecording?: boolean;
}

function StatusLabel({ icon, label, detail, isRecording = false }: StatusLabelProps): ReactNode {
  const color = isRecording ? 'error' : 'foreground';
  const iconSize = isRecording ? RECORDING_ICON_SIZE : STATUS_ICON_SIZE;
  const scale = Math.max(1, useStageScale());
  return (
    <>
      <View style={styles.row}>
        <Icon icon={icon} color={color} size={iconSize * scale} isFilled={isRecording} />
        <AppText
          role="heading"
          variant="bodyStrong"
          color={color}
          style={getFontSizeStyle(STATUS_FONT_SIZE * scale)}
          maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
      {Boolean(detail) && (
        <AppText variant="badge" color="foregroundMuted" numberOfLines={1} maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}>
          {detail}
        </AppText>
      )}
    </>
  );
}

interface StageStatusProps {
  setup: PerformanceSetup;
  status: PerformanceStatus;
}

function StageStatus({ setup: { mode, showInput }, status }: StageStatusProps): ReactNode {
  // Connected earbuds can become the microphone without notice.
  const inputName = useInputName();
  const venueName = isUnnamedVenue(showInput) ? null : showInput.venueName;

  if (status === 'paused') return <PausedBanner />;
  if (status === 'stopped') return <StatusLabel icon={Square} label="Stopped" />;
  if (status === 'ready') return <StatusLabel icon={mode === 'timer' ? Timer : Mic} label="Ready" detail={venueName} />;
  if (mode === 'timer') return <StatusLabel icon={Timer} label="Timing" />;
  return <StatusLabel icon={Circle} label="Recording" detail={inputName} isRecording />;
}

export function StageHeader({ setup, status, isLocked, onLockChange }: StageStatusProps & LockProps): ReactNode {
  const { goBack } = useScreenNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={X} label="Close" disabled={isLocked} onPress={goBack} />
      <View style={styles.status}>
        <StageStatus setup={setup} status={status} />
      </View>
      <View style={styles.lockSlot}>
        {status !== 'ready' && <LockButton isLocked={isLocked} onLockChange={onLockChange} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  status: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lockSlot: { width: MIN_TOUCH_TARGET },
});
