import type { LucideIcon } from 'lucide-react-native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenStage } from '@/components/stage/use-open-stage';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import type { ShowDetail } from '@/data/shows/show-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { createStylesHook } from '@/hooks/ui/use-theme';

export function ShowActions({ show }: { show: ShowDetail }): ReactNode {
  const styles = useStyles();
  const { pushScreen } = useScreenNavigation();
  const { openStageForShow } = useOpenStage();
  return (
    <View style={styles.row}>
      <RoundButton icon={Mic} label="Record" onPress={() => openStageForShow('recorder', show)} />
      <RoundButton icon={Timer} label="Time it" onPress={() => openStageForShow('timer', show)} />
      <RoundButton icon={NotebookPen} label="Notes" onPress={() => pushScreen(`/shows/${show.id}/edit?focus=notes`)} />
      <RoundButton
        icon={CopyPlus}
        label="Same again"
        onPress={() => pushScreen(`/shows/new?sourceShowId=${show.id}`)}
      />
    </View>
  );
}

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function RoundButton({ icon, label, onPress }: RoundButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={22} />
      </View>
      <AppText variant="badge" color="foregroundMuted" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  button: { flex: 1, alignItems: 'center', gap: 6 },
  iconCircle: { padding: 15, borderRadius: RADIUS.capsule, backgroundColor: colors.controlFill },
  label: { textAlign: 'center' },
}));
