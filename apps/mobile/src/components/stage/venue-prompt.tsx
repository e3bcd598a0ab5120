import { zodResolver } from '@hookform/resolvers/zod';
import type { ShowInput } from '@setlight/schema';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LocationFields } from '@/components/shows/location-fields';
import { VENUE_NAME_FIELD_PROPS } from '@/components/shows/venue-field';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ControlledTextField } from '@/components/ui/controlled-text-field';
import { ListGroup } from '@/components/ui/list-group';
import { ButtonRow } from '@/components/ui/list-group-row';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { SavedOutcome } from '@/data/stage/performance-outcome';
import { useDeleteShow } from '@/hooks/shows/use-delete-show';
import { useVenues } from '@/hooks/shows/use-show-queries';
import { useSetShowVenue } from '@/hooks/stage/use-set-show-venue';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { trimmedShowInputSchema } from '@/lib/shows/show-input';
import { formatLocation, getVenueKey, resolveVenue, suggestVenues, type Venue } from '@/lib/shows/venue';

import { DiscardRecordingDialog } from './discard-recording-dialog';
import { describeSavedOutcome } from './outcome-message';
import { StagePage } from './stage-page';

const RECENT_VENUE_COUNT = 3;

interface VenuePromptProps {
  outcome: SavedOutcome;
  onLeave: (showId: string | null) => void;
}

/** Follows the save of a show without a venue. Closing it saves an entered venue. */
export function VenuePrompt({ outcome, onLeave }: VenuePromptProps): ReactNode {
  const { showId } = outcome;
  const openSheet = useOpenSheet();
  const venueMutation = useSetShowVenue(showId);
  const deleteMutation = useDeleteShow();
  const { control, handleSubmit } = useForm<ShowInput>({
    defaultValues: { ...outcome.showInput, venueName: '' },
    resolver: zodResolver(trimmedShowInputSchema.required()),
  });
  const venueName = useWatch({ control, name: 'venueName' });
  const hasVenueName = venueName.trim() !== '';
  const venues = useVenues().data ?? [];
  const recentVenues = suggestVenues(venues, { venueName, city: '' }).slice(0, RECENT_VENUE_COUNT);

  function openShow(): void {
    onLeave(showId);
  }

  function saveVenue(venue: Venue): void {
    venueMutation.mutate(venue, { onSuccess: openShow });
  }

  function submitForm(): void {
    void handleSubmit((values) => saveVenue(resolveVenue(venues, values)))();
  }

  function deleteShow(): void {
    deleteMutation.mutate(showId, { onSuccess: () => onLeave(null) });
  }

  function discardShow(): void {
    if (outcome.mode === 'recorder') openSheet(<DiscardRecordingDialog onConfirm={deleteShow} />);
    else deleteShow();
  }

  return (
    <StagePage onClose={hasVenueName ? submitForm : openShow}>
      <ScreenScrollView>
        <View style={styles.heading}>
          <AppText role="heading" variant="tabTitle">
            Where was that?
          </AppText>
          <AppText color="foregroundMuted">{describeSavedOutcome(outcome)}</AppText>
        </View>
        <ControlledTextField
          control={control}
          name="venueName"
          {...VENUE_NAME_FIELD_PROPS}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        {recentVenues.length > 0 && (
          <ListGroup title="Recent venues">
            {recentVenues.map((venue) => (
              <ButtonRow
                key={getVenueKey(venue)}
                icon={MapPin}
                iconTint="purple"
                label={venue.venueName}
                description={formatLocation(venue) || undefined}
                onPress={() => saveVenue(venue)}
              />
            ))}
          </ListGroup>
        )}
        {!hasVenueName ? (
          <Button label="Name it later" variant="secondary" onPress={openShow} />
        ) : (
          <>
            <LocationFields control={control} />
            <Button label="Save" onPress={submitForm} />
          </>
        )}
        <TextButton label="Discard, it was a rehearsal" color="error" onPress={discardShow} />
      </ScreenScrollView>
    </StagePage>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});
