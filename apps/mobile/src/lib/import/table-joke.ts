import { MAX_JOKE_DURATION_SEC, MAX_TOPIC_COUNT, MAX_TOPIC_LENGTH, type JokeInput } from '@setlight/schema';

import { unescapeCell } from '@/lib/export/cell-escaping';
import { formatJokeDuration } from '@/lib/jokes/joke-duration';
import { truncateText } from '@/lib/text';

import { parseDurationCell, type ColumnUnits } from './duration-cell';
import { parseStatusCell, parseTopicsCell } from './label-cells';
import { createParsedJoke, type ParsedJoke } from './parsed-joke';
import type { TableColumn } from './table-columns';
import { hasContent, type TableRow } from './table-rows';

const MAX_QUOTED_LENGTH = 30;

/** Either the attribute that a cell sets, or the reason why it sets none. */
interface AttributeResult {
  values?: Partial<JokeInput>;
  cause?: string;
}

export function quoteCell(cell: string): string {
  return `“${truncateText(cell.trim(), MAX_QUOTED_LENGTH)}”`;
}

function readDuration(cell: string, units: ColumnUnits): AttributeResult {
  const durationSec = parseDurationCell(cell, units);
  if (durationSec === 'ambiguous') return { values: {} };
  if (durationSec === 'invalid') return { cause: 'isn’t a length like 2:30' };
  if (durationSec > MAX_JOKE_DURATION_SEC) return { cause: `is over ${formatJokeDuration(MAX_JOKE_DURATION_SEC)}` };
  return { values: { durationSec } };
}

function readStatus(cell: string): AttributeResult {
  const status = parseStatusCell(cell);
  return status ? { values: { status } } : { cause: 'isn’t Solid or Working' };
}

function readTopics(cell: string): AttributeResult {
  const topics = parseTopicsCell(cell);
  if (topics) return { values: { topics } };
  return { cause: `doesn’t fit in ${MAX_TOPIC_COUNT} topics of ${MAX_TOPIC_LENGTH} characters` };
}

const ATTRIBUTE_READERS = { duration: readDuration, status: readStatus, topics: readTopics };

/** A cell that sets no field is appended to the notes, so that nothing is dropped. */
export function parseTableJoke(row: TableRow, columns: TableColumn[], units: ColumnUnits): ParsedJoke {
  const joke: JokeInput = { title: '', notes: '', status: 'working', durationSec: 0, topics: [] };
  const noteCells: string[] = [];
  const otherCells: string[] = [];
  const problems: string[] = [];

  for (const { index, header, field } of columns) {
    const cell = unescapeCell(row.cells[index] ?? '');
    if (field === 'title') {
      joke.title = cell;
    } else if (field === 'notes') {
      noteCells.push(cell);
    } else if (hasContent(cell)) {
      const { values, cause }: AttributeResult = field === null ? {} : ATTRIBUTE_READERS[field](cell, units);
      if (values) Object.assign(joke, values);
      else otherCells.push(header === '' ? cell : `${header}: ${cell}`);
      if (cause) problems.push(`${quoteCell(cell)} ${cause}, so it’s kept in the notes.`);
    }
  }

  joke.notes = [...noteCells, ...otherCells].filter(Boolean).join('\n');
  return createParsedJoke(joke, `Row ${row.rowNumber}`, problems);
}
