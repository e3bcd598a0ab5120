import type { JokeInput } from '@setlight/schema';
import dayjs from 'dayjs';
import capitalize from 'lodash/capitalize';

import { formatCount } from '@/lib/text';

import { describeJokeDuration, formatSetListText, type ExportedSetList } from './set-list-text';

// Short enough not to wrap in a phone's mail app.
const SECTION_RULE = '='.repeat(24);
const ENTRY_RULE = '-'.repeat(24);

export interface ExportedLibrary {
  exportedAt: string;
  jokes: JokeInput[];
  setLists: ExportedSetList[];
}

export interface LibraryCounts {
  jokeCount: number;
  setListCount: number;
}

/** Formats as "12 bits and 3 set lists". */
export function formatLibraryCounts({ jokeCount, setListCount }: LibraryCounts): string {
  return `${formatCount(jokeCount, 'bit')} and ${formatCount(setListCount, 'set list')}`;
}

export function formatLibrarySummary({ exportedAt, jokes, setLists }: ExportedLibrary): string {
  const counts = formatLibraryCounts({ jokeCount: jokes.length, setListCount: setLists.length });
  return `${counts}, exported from Setlight on ${dayjs(exportedAt).format('MMMM D, YYYY')}.`;
}

function formatJokeText({ title, status, durationSec, topics, notes }: JokeInput): string {
  const details = [capitalize(status), describeJokeDuration(durationSec), topics.join(', ')].filter(Boolean);
  return `${title}\n${details.join(' · ')}\n\n${notes}`.trimEnd();
}

function formatSection(heading: string, entries: string[]): string {
  return `${heading}\n${SECTION_RULE}\n\n${entries.join(`\n\n${ENTRY_RULE}\n\n`) || 'None yet.'}`;
}

export function formatLibraryText(library: ExportedLibrary): string {
  const sections = [
    formatLibrarySummary(library),
    formatSection('SET LISTS', library.setLists.map(formatSetListText)),
    formatSection('JOKES', library.jokes.map(formatJokeText)),
  ];
  return `${sections.join('\n\n\n')}\n`;
}
