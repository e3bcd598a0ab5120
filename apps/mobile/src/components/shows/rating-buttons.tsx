import { ratingSchema, type PerformedJoke, type Rating } from '@setlight/schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { getTintColor, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { useSetJokeRating } from '@/hooks/shows/use-performed-joke-mutations';
import { playSelectionFeedback } from '@/hooks/ui/haptics';
import { createStylesHook, useColors } from '@/hooks/ui/use-theme';

import { RATING_COLORS, RATING_LABELS } from './rating';

export function RatingButtons({ performedJoke }: { performedJoke: PerformedJoke }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { mutate: setRating } = useSetJokeRating();

  function toggleRating(rating: Rating): void {
    playSelectionFeedback();
    setRating({ id: performedJoke.id, rating: rating === performedJoke.rating ? null : rating });
  }

  return (
    <View style={styles.row}>
      {ratingSchema.options.map((rating) => {
        const isSelected = rating === performedJoke.rating;
        const color = RATING_COLORS[rating];
        const selectedStyle = { borderColor: colors[color], backgroundColor: getTintColor(colors[color]) };
        return (
          <Touchable
            key={rating}
            role="checkbox"
            aria-label={`${RATING_LABELS[rating]}, ${performedJoke.title}`}
            aria-checked={isSelected}
            isRepeatable
            onPress={() => toggleRating(rating)}
            style={styles.button}
          >
            <View style={[styles.capsule, isSelected && selectedStyle]}>
              <AppText variant="badge" color={isSelected ? color : 'foregroundMuted'}>
                {RATING_LABELS[rating]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', marginHorizontal: -SPACING.xxs },
  button: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.xxs,
  },
  capsule: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADIUS.capsule,
  },
}));
