import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TOUCH_TARGET } from '@/constants/theme';

interface ListHeaderVisibility {
  /** False once less than a touch target of the header remains in view. */
  isHeaderVisible: boolean;
  handleHeaderLayout: (event: LayoutChangeEvent) => void;
  handleScroll: ScrollHandlerProcessed;
}

export function useListHeaderVisibility(): ListHeaderVisibility {
  const [isHeaderVisible, setIsHeaderVisible] = useState(true);
  const headerHeight = useSharedValue(Infinity);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  useAnimatedReaction(
    () => scrollOffset.get() < headerHeight.get() - MIN_TOUCH_TARGET,
    (isVisible, wasVisible) => {
      if (isVisible !== wasVisible) scheduleOnRN(setIsHeaderVisible, isVisible);
    },
  );

  return {
    isHeaderVisible,
    handleHeaderLayout: ({ nativeEvent }) => headerHeight.set(nativeEvent.layout.height),
    handleScroll,
  };
}
