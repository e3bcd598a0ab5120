import { MAX_VENUE_NAME_LENGTH, type ShowInput } from '@setlight/schema';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { ControlledTextField } from '@/components/ui/controlled-text-field';
import { OptionButton } from '@/components/ui/option-button';
import { GUTTER, SPACING } from '@/constants/theme';
import { useVenues } from '@/hooks/shows/use-show-queries';
import { getVenueKey, suggestVenues, type Venue } from '@/lib/shows/venue';
import { truncateText } from '@/lib/text';

const VENUE_FIELD_NAMES = ['venueName', 'city', 'state'] as const;
const MAX_LABEL_PART_LENGTH = 30;

export const VENUE_NAME_FIELD_PROPS = {
  label: 'Venue',
  placeholder: 'Club, bar or open mic',
  characterLimit: MAX_VENUE_NAME_LENGTH,
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;

function getSuggestionLabel({ venueName, city }: Venue): string {
  return [venueName, city]
    .filter(Boolean)
    .map((part) => truncateText(part, MAX_LABEL_PART_LENGTH))
    .join(', ');
}

interface VenueFieldProps {
  form: UseFormReturn<ShowInput>;
  autoFocus: boolean;
}

/** The venue name, with suggestions from other shows that also fill in the city and state. */
export function VenueField({ form: { control, setValue, setFocus }, autoFocus }: VenueFieldProps): ReactNode {
  const [venueName, city] = useWatch({ control, name: ['venueName', 'city'] });
  const suggestions = suggestVenues(useVenues().data ?? [], { venueName, city });

  function selectVenue(venue: Venue): void {
    VENUE_FIELD_NAMES.forEach((name) => setValue(name, venue[name], { shouldValidate: true }));
    Keyboard.dismiss();
  }

  return (
    <View>
      <ControlledTextField
        control={control}
        name="venueName"
        {...VENUE_NAME_FIELD_PROPS}
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('city')}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionsContent}
        >
          {suggestions.map((venue) => (
            <OptionButton
              key={getVenueKey(venue)}
              label={getSuggestionLabel(venue)}
              onPress={() => selectVenue(venue)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -GUTTER, marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  suggestionsContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
