import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Pressable, useWindowDimensions, type ListRenderItemInfo, type PressableProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { DISPLAY_FONTS } from '@/constants/typography';
import { useStageScale } from '@/hooks/stage/use-stage-scale';
import { createStylesHook } from '@/hooks/ui/use-theme';
import type { PerformancePlan } from '@/lib/stage/active-performance';
import type { Size } from '@/lib/stage/digit-layout';
import { calculateJokeRowHeight } from '@/lib/stage/stage-layout';

import { getFontSizeStyle } from './stage-style';

const MAX_ROW_HEIGHT = 46;
const MAX_FONT_SIZE = 27;
// Fits a title of about 25 characters.
const FONT_SIZE_PER_WIDTH = 0.07;
const FONT_SIZE_PER_ROW_HEIGHT = 0.76;
const ROW_COUNT_ABOVE_CURRENT = 2;
const INITIAL_ROW_COUNT = 20;

type StageJoke = PerformancePlan['jokes'][number];

interface StageJokeListProps {
  jokes: StageJoke[];
  /** -1 before the first joke. */
  currentIndex: number;
  isScrollEnabled: boolean;
  pressProps?: PressableProps;
}

/** Scales its text to its measured size, and keeps the current joke and the next ones in view. */
export function StageJokeList({ jokes, currentIndex, isScrollEnabled, pressProps }: StageJokeListProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlatList<StageJoke>>(null);
  const isMotionReduced = useReducedMotion();
  const scale = Math.max(1, useStageScale());
  const preferredHeight = jokes.length * MAX_ROW_HEIGHT * scale;
  const windowWidth = useWindowDimensions().width;
  const [listSize, setListSize] = useState<Size>({ width: windowWidth, height: preferredHeight });
  const rowHeight = calculateJokeRowHeight(listSize.height, jokes.length);
  const maxFontSize = Math.min(listSize.width * FONT_SIZE_PER_WIDTH, MAX_FONT_SIZE * scale);
  const fontSizeStyle = getFontSizeStyle(Math.min(rowHeight * FONT_SIZE_PER_ROW_HEIGHT, maxFontSize));

  useEffect(() => {
    const offset = Math.max(0, currentIndex - ROW_COUNT_ABOVE_CURRENT) * rowHeight;
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [currentIndex, rowHeight, isMotionReduced]);

  function renderJoke({ item: { title }, index }: ListRenderItemInfo<StageJoke>): ReactElement {
    const isCurrent = index === currentIndex;
    return (
      <Pressable
        accessible={false}
        tabIndex={-1}
        {...pressProps}
        style={[styles.row, { minHeight: rowHeight }, isCurrent && styles.currentRow]}
      >
        <AppText
          aria-label={isCurrent ? `Current bit: ${title}` : undefined}
          variant="heading"
          allowFontScaling={false}
          numberOfLines={1}
          style={[fontSizeStyle, isCurrent && styles.currentTitle, index < currentIndex && styles.pastTitle]}
        >
          {title}
        </AppText>
      </Pressable>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={jokes}
      keyExtractor={(joke) => joke.jokeId}
      renderItem={renderJoke}
      getItemLayout={(_jokes, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={INITIAL_ROW_COUNT}
      scrollEnabled={isScrollEnabled}
      alwaysBounceVertical={false}
      onLayout={(event) => setListSize(event.nativeEvent.layout)}
      style={[styles.list, { flexBasis: preferredHeight }]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  // A flexShrink far above that of the controls makes the list shrink first.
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
