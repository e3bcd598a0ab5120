import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useCloseSheet } from '@/hooks/ui/use-sheet';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';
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

interface MenuItemProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Called after the menu is closed. */
  onPress: () => void;
}

export function MenuItem({ icon, label, description, isDestructive = false, onPress }: MenuItemProps): ReactNode {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const color = isDestructive ? 'error' : 'foreground';

  function handlePress(): void {
    closeSheet();
    onPress();
  }

  return (
    <Touchable aria-label={label} accessibilityHint={description} onPress={handlePress} style={styles.item}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} color={color} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={color}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="foregroundMuted">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  iconCircle: { padding: 10, borderRadius: RADIUS.capsule, backgroundColor: colors.controlFill },
  text: { flex: 1 },
}));
