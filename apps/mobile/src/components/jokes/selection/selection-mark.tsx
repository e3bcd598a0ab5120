import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

const MARK_SIZE = 24;

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginRight: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.foregroundMuted,
    borderRadius: RADIUS.capsule,
  },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
