import countBy from 'lodash/countBy';

import type { TrashItem } from '@/data/trash/trash-queries';
import { formatDateTime, formatFullDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

const RECORD_NOUNS = { joke: 'bit', setList: 'set list', show: 'show' };

/** States the record's type, and what distinguishes it from another with the same title. */
export function describeTrashItem(item: TrashItem): string {
  switch (item.recordType) {
    case 'joke':
      return item.notesPreview ? `Bit · ${item.notesPreview}` : 'Bit';
    case 'setList':
      return `Set list · ${formatCount(item.jokeCount, 'bit')}`;
    case 'show':
      return `${item.audioUri ? 'Recorded show' : 'Show'} · ${formatFullDate(item.performedAt)}`;
  }
}

/** Names what is lost when `item` is purged. */
export function describeItemPurge(item: TrashItem): string {
  switch (item.recordType) {
    case 'joke':
      return `You’ll lose “${item.title}” and its notes. Shows where you told it keep its title.`;
    case 'setList':
      return `You’ll lose “${item.title}” and its running order. Its bits and its shows stay.`;
    case 'show': {
      const contents = item.audioUri ? 'recording, notes and ratings' : 'notes and ratings';
      return `You’ll lose your show at ${item.title} on ${formatDateTime(item.performedAt)}, with its ${contents}.`;
    }
  }
}

/** Counts what is lost when all of `items` are purged. */
export function describeBulkPurge(items: readonly TrashItem[]): string {
  const countsByNoun = countBy(items, (item) => RECORD_NOUNS[item.recordType]);
  const phrases = Object.entries(countsByNoun).map(([noun, count]) => formatCount(count, noun));

  const recordingCount = items.filter((item) => item.recordType === 'show' && item.audioUri).length;
  if (recordingCount > 0) phrases.push(formatCount(recordingCount, 'recording'));

  const listText = [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
  return `You’ll lose ${listText}. This can’t be undone.`;
}
