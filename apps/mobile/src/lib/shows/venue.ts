import type { Show } from '@setlight/schema';

import { normalizeSearchText } from '@/lib/search-text';

const MAX_SUGGESTION_COUNT = 8;

/** The venue name of a show that was started with no form. It is never suggested and matches no other show. */
export const UNNAMED_VENUE_NAME = 'Unnamed venue';

export type Venue = Pick<Show, 'venueName' | 'city' | 'state'>;

/** Two shows are at one venue if their keys are equal. The key is also the text that show search matches. */
export function getVenueKey({ venueName, city }: Pick<Venue, 'venueName' | 'city'>): string {
  return normalizeSearchText(`${venueName.trim()}\n${city.trim()}`);
}

export function isUnnamedVenue({ venueName }: Pick<Venue, 'venueName'>): boolean {
  return venueName.trim().toLowerCase() === UNNAMED_VENUE_NAME.toLowerCase();
}

/** Formats as "Red Deer, AB", without the parts that are empty. */
export function formatLocation({ city, state }: Pick<Venue, 'city' | 'state'>): string {
  return [city, state].filter(Boolean).join(', ');
}

/** Returns the first of `venues` whose names contain the entered name, and none once one of them is entered in full. */
export function suggestVenues(venues: readonly Venue[], enteredVenue: Pick<Venue, 'venueName' | 'city'>): Venue[] {
  const enteredName = normalizeSearchText(enteredVenue.venueName).trim();
  const enteredKey = getVenueKey(enteredVenue);
  const matches = venues.filter((venue) => normalizeSearchText(venue.venueName).includes(enteredName));
  if (matches.some((venue) => getVenueKey(venue) === enteredKey)) return [];
  return matches.slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the only one of `venues` with the entered name if no location is entered, and otherwise `enteredVenue`. */
export function resolveVenue(venues: readonly Venue[], enteredVenue: Venue): Venue {
  if (formatLocation(enteredVenue) !== '') return enteredVenue;
  const enteredKey = getVenueKey(enteredVenue);
  const [match, otherMatch] = venues.filter(({ venueName }) => getVenueKey({ venueName, city: '' }) === enteredKey);
  return match && !otherMatch ? match : enteredVenue;
}
