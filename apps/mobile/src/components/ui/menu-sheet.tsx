import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useCloseSheet } from '@/hooks/ui/use-sheet';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { Button } from './button';
import { Icon } from './icon';
import { RowText, type RowTextProps } from './row-text';
import { Sheet } from './sheet';
import { Touchable } from './touchable';

interface MenuSheetProps {
  title: string;
  message?: string;
  /** `MenuItem` elements. */
  children: ReactNode;
}

export function MenuSheet({ title, message, children }: MenuSheetProps): ReactNode {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title} message={message} footer={<Button label="Cancel" variant="secondary" onPress={closeSheet} />}>
      <View>{children}</View>
    </Sheet>
  );
}

interface MenuItemProps extends RowTextProps {
  icon: LucideIcon;
  /** Called after the menu is closed. */
  onPress: () => void;
}

export function MenuItem({ icon, onPress, ...textProps }: MenuItemProps): ReactNode {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const { label, description, isDestructive } = textProps;

  function handlePress(): void {
    closeSheet();
    onPress();
  }

  return (
    <Touchable aria-label={label} accessibilityHint={description} onPress={handlePress} style={styles.item}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} color={isDestructive ? 'error' : 'foreground'} />
      </View>
      <RowText {...textProps} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  iconCircle: { padding: 10, borderRadius: RADIUS.capsule, backgroundColor: colors.controlFill },
}));
