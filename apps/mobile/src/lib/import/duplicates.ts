import type { JokeInput } from '@setlight/schema';
import memoize from 'lodash/memoize';

import { normalizeSearchText } from '@/lib/search-text';

export type JokeText = Pick<JokeInput, 'title' | 'notes'>;

function getComparisonKey(text: string): string {
  return normalizeSearchText(text)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/**
 * A joke is a duplicate if an existing joke has its title and, unless it has none, its notes. A rewrite under the same
 * title is new material. Notes are long, so they are normalized only if a title matches and the notes differ.
 */
export function createDuplicateMatcher(existingJokes: readonly JokeText[]): (joke: JokeText) => boolean {
  const notesByTitleKey = new Map<string, Set<string>>();
  for (const { title, notes } of existingJokes) {
    const titleKey = getComparisonKey(title);
    notesByTitleKey.set(titleKey, (notesByTitleKey.get(titleKey) ?? new Set<string>()).add(notes));
  }
  const getNotesKeys = memoize((existingNotes: Set<string>) => new Set([...existingNotes].map(getComparisonKey)));

  return ({ title, notes }) => {
    const existingNotes = notesByTitleKey.get(getComparisonKey(title));
    if (!existingNotes) return false;
    return notes === '' || existingNotes.has(notes) || getNotesKeys(existingNotes).has(getComparisonKey(notes));
  };
}
