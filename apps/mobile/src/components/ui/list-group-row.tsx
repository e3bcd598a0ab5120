import noop from 'lodash/noop';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet, Switch, View } from 'react-native';

import { ICON_TINTS, RADIUS, SPACING } from '@/constants/theme';
import { playSelectionFeedback } from '@/hooks/ui/haptics';
import { useColors } from '@/hooks/ui/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { RowText, type RowTextProps } from './row-text';
import { Touchable } from './touchable';

interface RowContentProps extends RowTextProps {
  icon?: LucideIcon;
  iconTint?: keyof typeof ICON_TINTS;
  /** The current value, at the end of the row. */
  valueLabel?: string;
  accessory?: ReactNode;
}

function getAccessibleLabel({ label, valueLabel, description }: RowContentProps): string {
  return [label, valueLabel, description].filter(Boolean).join(', ');
}

/** A row of a `ListGroup` that only displays information. */
export function StaticRow({
  icon,
  iconTint = 'gray',
  valueLabel,
  accessory,
  ...textProps
}: RowContentProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: ICON_TINTS[iconTint] }]}>
          <Icon icon={icon} color="onPrimary" size={17} />
        </View>
      )}
      <RowText {...textProps} />
      {valueLabel !== undefined && <AppText color="foregroundMuted">{valueLabel}</AppText>}
      {accessory}
    </View>
  );
}

const CHEVRON = <Icon icon={ChevronRight} color="foregroundMuted" size={18} />;

interface ButtonRowProps extends RowContentProps {
  disabled?: boolean;
  /** Replaces the accessory with a spinner, and ignores presses. */
  isBusy?: boolean;
  onPress: () => void;
}

/** Ends with a chevron, unless `accessory` replaces it. */
export function ButtonRow({
  accessory = CHEVRON,
  disabled,
  isBusy = false,
  onPress,
  ...content
}: ButtonRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={getAccessibleLabel(content)}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? noop : onPress}
    >
      <StaticRow {...content} accessory={isBusy ? <ActivityIndicator color={colors.foregroundMuted} /> : accessory} />
    </Touchable>
  );
}

interface CheckableRowProps extends RowContentProps {
  role: 'radio' | 'switch';
  isChecked: boolean;
  onPress: () => void;
}

function CheckableRow({ role, isChecked, onPress, ...content }: CheckableRowProps): ReactNode {
  function handlePress(): void {
    playSelectionFeedback();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={getAccessibleLabel(content)}
      aria-checked={isChecked}
      isRepeatable
      onPress={handlePress}
    >
      <StaticRow {...content} />
    </Touchable>
  );
}

export function RadioRow(props: Omit<CheckableRowProps, 'role' | 'accessory'>): ReactNode {
  return <CheckableRow {...props} role="radio" accessory={props.isChecked && <Icon icon={Check} color="link" />} />;
}

interface SwitchRowProps extends Omit<RowContentProps, 'accessory'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the touch target; the switch only displays the state. */
export function SwitchRow({ onChange, ...props }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const accessory = (
    <View aria-hidden style={styles.switch}>
      <Switch
        value={props.isChecked}
        // On iOS, a thumb colour removes the thumb's shadow.
        thumbColor={Platform.select({ android: colors.onPrimary })}
        trackColor={{ false: ICON_TINTS.gray, true: colors.primary }}
      />
    </View>
  );
  return <CheckableRow {...props} role="switch" accessory={accessory} onPress={() => onChange(!props.isChecked)} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  iconTile: { padding: 6, borderRadius: RADIUS.icon, borderCurve: 'continuous' },
  switch: { pointerEvents: 'none' },
});
