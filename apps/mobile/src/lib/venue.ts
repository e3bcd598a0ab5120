import type { Show } from '@setlight/schema';

import { normalizeSearchText } from './search-text';

/** Two shows are at one venue if their keys are equal. The key is also the text that show search matches. */
export function getVenueKey({ venueName, city }: Pick<Show, 'venueName' | 'city'>): string {
  return normalizeSearchText(`${venueName.trim()}\n${city.trim()}`);
}
