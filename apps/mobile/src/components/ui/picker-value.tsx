import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import type { SelectOption } from './segmented-control';

export interface PickerInputProps {
  label: string;
  /** Must contain `value`. The option whose value is the empty string is drawn as a placeholder. */
  options: readonly SelectOption<string>[];
  value: string;
  onChange: (value: string) => void;
}

type PickerValueProps = Pick<PickerInputProps, 'options' | 'value'>;

export function getSelectedLabel({ options, value }: PickerValueProps): string | undefined {
  return options.find((option) => option.value === value)?.label;
}

/** Draws a closed `PickerInput` like a text field. The control around or above it carries the accessible value. */
export function PickerValue(props: PickerValueProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <AppText color={props.value === '' ? 'foregroundMuted' : 'foreground'} numberOfLines={1} style={styles.text}>
        {getSelectedLabel(props)}
      </AppText>
      <Icon icon={ChevronsUpDown} color="foregroundMuted" size={16} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.input,
    borderCurve: 'continuous',
    backgroundColor: colors.controlFill,
  },
  text: { flex: 1 },
}));
