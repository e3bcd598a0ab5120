import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_SIDE_BY_SIDE_WIDTH = 700;
const MIN_WIDE_PANE_WIDTH = 480;
const MIN_REGULAR_HEIGHT = 700;

interface EditorLayout {
  isSideBySide: boolean;
  /** Each pane has room for the status filter beside the search input. */
  hasWidePanes: boolean;
  isCompactHeight: boolean;
  keyboardHeight: number;
  /** The keyboard leaves too little height for both the length card and the search results. */
  isConstrainedByKeyboard: boolean;
}

export function useEditorLayout(): EditorLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const contentWidth = width - insets.left - insets.right;
  const minRegularHeight = MIN_REGULAR_HEIGHT * fontScale;

  return {
    isSideBySide: contentWidth >= MIN_SIDE_BY_SIDE_WIDTH,
    hasWidePanes: contentWidth / 2 >= MIN_WIDE_PANE_WIDTH * fontScale,
    isCompactHeight: height < minRegularHeight,
    keyboardHeight,
    isConstrainedByKeyboard: keyboardHeight > 0 && height - keyboardHeight < minRegularHeight,
  };
}
