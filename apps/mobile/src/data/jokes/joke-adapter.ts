import { jokeInputSchema, type JokeInput } from '@setlight/schema';
import * as z from 'zod';

import type { Database } from '@/data/database/database';
import type { RecordAdapter } from '@/data/drafts/edit-session';
import { getFirstLine, truncateText } from '@/lib/text';

import { findJoke } from './joke-queries';
import { createJoke, updateJoke } from './joke-repository';

// The first line of the notes is often a whole paragraph.
const MAX_DERIVED_TITLE_LENGTH = 80;

export const EMPTY_JOKE_INPUT: JokeInput = { title: '', notes: '', status: 'working', durationSec: 0, topics: [] };

/** Returns the title as one trimmed line or, if it is blank, the first line of the notes. */
function resolveTitle({ title, notes }: JokeInput): string {
  return title.replace(/[\r\n]+/g, ' ').trim() || truncateText(getFirstLine(notes), MAX_DERIVED_TITLE_LENGTH);
}

function findJokeInput(database: Database, id: string): JokeInput | null {
  const joke = findJoke(database, id);
  return joke && joke.deletedAt === null ? jokeInputSchema.parse(joke) : null;
}

export const jokeAdapter: RecordAdapter<JokeInput> = {
  recordType: 'joke',
  formSchema: z.preprocess((values: JokeInput) => ({ ...values, title: resolveTitle(values) }), jokeInputSchema),
  getDraftLabel: resolveTitle,
  findValues: findJokeInput,
  createRecord: createJoke,
  updateRecord: updateJoke,
};
