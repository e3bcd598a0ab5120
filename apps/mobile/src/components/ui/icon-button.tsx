import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  /** `plain` has no fill: use it in an `IconButtonGroup`, an input or a row. */
  variant?: 'secondary' | 'primary' | 'plain';
}

export function IconButton({ icon, label, variant = 'secondary', style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, styles[variant], style]}>
      <Icon icon={icon} size={22} color={variant === 'primary' ? 'onPrimary' : 'foreground'} />
    </Touchable>
  );
}

/** Joins `plain` icon buttons into one capsule. */
export function IconButtonGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.group, styles.secondary]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.capsule,
  },
  group: { flexDirection: 'row', borderRadius: RADIUS.capsule },
  secondary: { backgroundColor: colors.controlFill },
  primary: { backgroundColor: colors.primary },
  plain: {},
}));
