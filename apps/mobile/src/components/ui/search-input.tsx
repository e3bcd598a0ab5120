import debounce from 'lodash/debounce';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { runWithProgress } from '@/hooks/ui/progress';
import { createStylesHook } from '@/hooks/ui/use-theme';
import { useReportInteraction } from '@/hooks/ui/use-user-activity';

import { AppTextInput } from './app-text-input';
import { Icon } from './icon';
import { Touchable } from './touchable';

const SEARCH_DELAY_MS = 200;

interface SearchInputProps {
  label: string;
  /** The text that was last searched. Changing it replaces the typed text. */
  searchText: string;
  /** Called once typing has stopped. Its identity must be stable, as a state setter's is. */
  onSearch: (searchText: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Holds the typed text itself, so that a keystroke does not re-render the screen's list. */
export function SearchInput({ label, searchText, onSearch, style }: SearchInputProps): ReactNode {
  const styles = useStyles();
  const [pendingText, setPendingText] = useState<string | null>(null);
  const text = pendingText ?? searchText;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useReportInteraction(isKeyboardVisible);

  const scheduleSearch = useMemo(
    () =>
      debounce((newText: string) => {
        runWithProgress(() => {
          onSearch(newText);
          // Text that was typed since stays pending.
          setPendingText((currentText) => (currentText === newText ? null : currentText));
        });
      }, SEARCH_DELAY_MS),
    [onSearch],
  );
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function changeText(newText: string): void {
    setPendingText(newText);
    scheduleSearch(newText);
  }

  function clearText(): void {
    changeText('');
    scheduleSearch.flush();
  }

  return (
    <View style={[styles.frame, style]}>
      <Icon icon={Search} color="foregroundMuted" size={18} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <Touchable aria-label="Clear search" onPress={clearText} style={styles.clearButton}>
          <Icon icon={CircleX} color="foregroundMuted" size={18} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.controlFill,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_TARGET, marginLeft: SPACING.sm },
  clearButton: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
}));
