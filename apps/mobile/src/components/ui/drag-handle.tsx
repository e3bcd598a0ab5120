import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type AccessibilityActionEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { playDragFeedback } from '@/hooks/ui/haptics';

import { Icon } from './icon';

export interface DragHandleProps {
  itemLabel: string;
  index: number;
  itemCount: number;
  isTouchActive: SharedValue<boolean>;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function DragHandle({ itemLabel, index, itemCount, isTouchActive, onMove }: DragHandleProps): ReactNode {
  const startDrag = useReorderableDrag();
  const actions = [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
    { name: 'moveToTop', label: 'Move to top', toIndex: 0 },
    { name: 'moveToBottom', label: 'Move to bottom', toIndex: itemCount - 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount && toIndex !== index);

  function handlePressIn(): void {
    // A short tap can end before this runs, and the list never ends a drag that starts after its touch.
    if (!isTouchActive.get()) return;
    playDragFeedback();
    startDrag();
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    const action = actions.find(({ name }) => name === event.nativeEvent.actionName);
    if (action) onMove(index, action.toIndex);
  }

  return (
    <Pressable
      role="button"
      aria-label={`Reorder ${itemLabel}`}
      aria-valuetext={`${index + 1} of ${itemCount}`}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAccessibilityAction}
      onPressIn={handlePressIn}
      style={styles.handle}
    >
      <Icon icon={GripVertical} color="foregroundMuted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});
