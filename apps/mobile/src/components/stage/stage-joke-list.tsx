import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View, type PressableProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { DISPLAY_FONTS } from '@/constants/typography';
import { useStageScale } from '@/hooks/stage/use-stage-scale';
import { createStylesHook } from '@/hooks/ui/use-theme';
import type { PerformancePlan } from '@/lib/active-performance';
import type { Size } from '@/lib/digit-layout';
import { calculateJokeRowHeight } from '@/lib/stage-layout';

import { getFontSizeStyle } from './stage-style';

const MAX_ROW_HEIGHT = 46;
const MAX_FONT_SIZE = 27;
// Fits a title of about 25 characters.
const FONT_SIZE_PER_WIDTH = 0.07;
const FONT_SIZE_PER_ROW_HEIGHT = 0.76;
const ROW_COUNT_ABOVE_CURRENT = 2;

interface StageJokeListProps {
  jokes: PerformancePlan['jokes'];
  /** -1 before the first joke. */
  currentIndex: number;
  isScrollEnabled: boolean;
  pressProps?: PressableProps;
}

/** Sizes its text to the space that it gets, and keeps the current joke and the next ones in view. */
export function StageJokeList({ jokes, currentIndex, isScrollEnabled, pressProps }: StageJokeListProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const scale = Math.max(1, useStageScale());
  const preferredHeight = jokes.length * MAX_ROW_HEIGHT * scale;
  const windowWidth = useWindowDimensions().width;
  const [listSize, setListSize] = useState<Size>({ width: windowWidth, height: preferredHeight });
  const rowHeight = calculateJokeRowHeight(listSize.height, jokes.length);
  const maxFontSize = Math.min(listSize.width * FONT_SIZE_PER_WIDTH, MAX_FONT_SIZE * scale);
  const fontSizeStyle = getFontSizeStyle(Math.min(rowHeight * FONT_SIZE_PER_ROW_HEIGHT, maxFontSize));

  useEffect(() => {
    const y = Math.max(0, currentIndex - ROW_COUNT_ABOVE_CURRENT) * rowHeight;
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [currentIndex, rowHeight, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEnabled={isScrollEnabled}
      alwaysBounceVertical={false}
      onLayout={(event) => setListSize(event.nativeEvent.layout)}
      style={[styles.list, { flexBasis: preferredHeight }]}
    >
      <Pressable accessible={false} focusable={false} {...pressProps}>
        {jokes.map(({ jokeId, title }, index) => {
          const isCurrent = index === currentIndex;
          return (
            <View key={jokeId} style={[styles.row, { minHeight: rowHeight }, isCurrent && styles.currentRow]}>
              <AppText
                aria-label={isCurrent ? `Current bit: ${title}` : undefined}
                variant="heading"
                allowFontScaling={false}
                numberOfLines={1}
                style={[fontSizeStyle, isCurrent && styles.currentTitle, index < currentIndex && styles.pastTitle]}
              >
                {title}
              </AppText>
            </View>
          );
        })}
      </Pressable>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The list gives up its space before the controls do.
  list: { flexGrow: 0, flexShrink: 1000 },
  row: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
    borderCurve: 'continuous',
  },
  currentRow: { backgroundColor: colors.surfaceActive },
  currentTitle: { fontFamily: DISPLAY_FONTS.semibold },
  pastTitle: { opacity: 0.5 },
}));
