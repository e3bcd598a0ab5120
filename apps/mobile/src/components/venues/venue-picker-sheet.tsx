import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { MenuItem } from '@/components/ui/menu-sheet';
import { QueryContent } from '@/components/ui/query-content';
import { SearchInput } from '@/components/ui/search-input';
import { Sheet } from '@/components/ui/sheet';
import { SheetActions } from '@/components/ui/sheet-actions';
import { useVenues } from '@/hooks/shows/use-show-queries';
import { useCloseSheet } from '@/hooks/ui/use-sheet';
import { formatLocation, getVenueKey, type Venue } from '@/lib/shows/venue';
import { searchVenues } from '@/lib/shows/venue-search';
import { formatCount } from '@/lib/text';

// A sheet's content is not virtualized. The other venues are found by search.
const MAX_LISTED_VENUE_COUNT = 10;

interface VenuePickerSheetProps {
  selectedVenue: Venue | null;
  onChange: (venue: Venue | null) => void;
}

export function VenuePickerSheet({ selectedVenue, onChange }: VenuePickerSheetProps): ReactNode {
  const closeSheet = useCloseSheet();
  const venuesQuery = useVenues();

  function clearVenue(): void {
    closeSheet();
    onChange(null);
  }

  const footer = selectedVenue ? (
    <SheetActions confirmLabel="Stop checking" onConfirm={clearVenue} />
  ) : (
    <Button label="Cancel" variant="secondary" onPress={closeSheet} />
  );

  return (
    <Sheet title="Check against a venue" message="See which bits that room has heard, and when." footer={footer}>
      <QueryContent query={venuesQuery}>
        {(venues) => <VenueOptions venues={venues} selectedVenue={selectedVenue} onChange={onChange} />}
      </QueryContent>
    </Sheet>
  );
}

function VenueOptions({ venues, selectedVenue, onChange }: VenuePickerSheetProps & { venues: Venue[] }): ReactNode {
  const [searchText, setSearchText] = useState('');
  if (venues.length === 0) return <AppText>No venues yet. Log a show, and its venue is listed here.</AppText>;

  const matches = searchVenues(venues, searchText);
  const unlistedCount = matches.length - MAX_LISTED_VENUE_COUNT;
  const selectedKey = selectedVenue && getVenueKey(selectedVenue);
  return (
    <>
      {venues.length > MAX_LISTED_VENUE_COUNT && (
        <SearchInput label="Search venues" searchText={searchText} onSearch={setSearchText} />
      )}
      <View>
        {matches.slice(0, MAX_LISTED_VENUE_COUNT).map((venue) => (
          <MenuItem
            key={getVenueKey(venue)}
            icon={getVenueKey(venue) === selectedKey ? Check : MapPin}
            label={venue.venueName}
            description={formatLocation(venue) || undefined}
            onPress={() => onChange(venue)}
          />
        ))}
        {matches.length === 0 && <AppText color="foregroundMuted">No venues match. Try a name or a city.</AppText>}
      </View>
      {unlistedCount > 0 && (
        <AppText variant="secondary" color="foregroundMuted">
          {`Search to find ${formatCount(unlistedCount, 'more venue')}.`}
        </AppText>
      )}
    </>
  );
}
