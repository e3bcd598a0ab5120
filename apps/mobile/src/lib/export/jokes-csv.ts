import type { JokeInput } from '@setlight/schema';
import capitalize from 'lodash/capitalize';
import Papa from 'papaparse';

import { escapeCell } from './cell-escaping';

// Durations are in seconds because a spreadsheet reads 2:30 as a time of day.
const HEADER = ['Title', 'Status', 'Duration (seconds)', 'Topics', 'Notes'];

function formatTopics(topics: string[]): string {
  return Papa.unparse([topics], { delimiter: ', ', quotes: (topic: string) => /[,;]/.test(topic) });
}

export function formatJokesCsv(jokes: readonly JokeInput[]): string {
  const rows = jokes.map((joke) => [
    escapeCell(joke.title),
    capitalize(joke.status),
    joke.durationSec,
    escapeCell(formatTopics(joke.topics)),
    escapeCell(joke.notes),
  ]);
  return Papa.unparse([HEADER, ...rows], { quotes: (cell) => typeof cell === 'string' });
}
