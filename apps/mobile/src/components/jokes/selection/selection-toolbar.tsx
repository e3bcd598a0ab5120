import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hash from 'lucide-react-native/icons/hash';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { GUTTER, MIN_TOUCH_TARGET, SPACING, type ColorToken } from '@/constants/theme';
import type { JokeSelection } from '@/hooks/jokes/use-joke-selection';
import { createStylesHook, useColors } from '@/hooks/ui/use-theme';
import { formatInteger } from '@/lib/text';

import { useSelectionActions } from './use-selection-actions';

// The four controls share one line.
const MAX_FONT_SCALE = 1.3;

interface ToolbarButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  color?: ColorToken;
}

function ToolbarButton({ icon, label, color, ...props }: ToolbarButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.button}>
      <Icon icon={icon} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface SelectionToolbarProps {
  selection: JokeSelection;
  onComplete: () => void;
}

export function SelectionToolbar({ selection, onComplete }: SelectionToolbarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const actions = useSelectionActions(selection.jokeIds, onComplete);

  const isDisabled = selection.jokeIds.length === 0 || actions.isPending;
  const countLabel = `${formatInteger(selection.jokeIds.length)} selected`;
  const toggleLabel = selection.isAllSelected ? 'Deselect all' : 'Select all';
  return (
    <View role="toolbar" style={[styles.toolbar, { marginBottom: insets.bottom }]}>
      <Touchable
        aria-label={`${countLabel}, ${toggleLabel}`}
        isRepeatable
        onPress={selection.toggleAll}
        style={styles.summary}
      >
        <AppText variant="secondaryStrong" isTabular numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {countLabel}
        </AppText>
        <AppText variant="secondaryStrong" color="link" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {toggleLabel}
        </AppText>
      </Touchable>
      {actions.isPending && <ActivityIndicator aria-label="Saving" color={colors.foregroundMuted} />}
      <ToolbarButton
        icon={CircleCheck}
        label="Status"
        aria-label="Set status"
        disabled={isDisabled}
        onPress={actions.openStatusMenu}
      />
      <ToolbarButton
        icon={Hash}
        label="Topic"
        aria-label="Add a topic"
        disabled={isDisabled}
        onPress={actions.openTopicSheet}
      />
      <ToolbarButton
        icon={Trash}
        label="Delete"
        aria-label="Delete selected bits"
        color="error"
        disabled={isDisabled}
        onPress={actions.confirmDeletion}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    flexDirection: 'row',
    paddingLeft: GUTTER,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  summary: { flex: 1, justifyContent: 'center' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minWidth: 56,
    minHeight: MIN_TOUCH_TARGET,
  },
}));
