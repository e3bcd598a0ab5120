import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import times from 'lodash/times';

import { hasContent, type TableRow } from './table-rows';

export const MAX_HEADER_SEARCH_ROWS = 12;
const MAX_HEADER_LENGTH = 60;

type JokeField = 'title' | 'notes' | 'status' | 'duration' | 'topics';

export interface TableColumn {
  index: number;
  /** Empty if the table has no header. */
  header: string;
  /** Null for a column that is appended to the notes after its header. */
  field: JokeField | null;
}

// If two columns name one field, the name that is earlier here wins.
const FIELD_NAMES: [JokeField, string[]][] = [
  ['title', ['title', 'name', 'bit', 'joke']],
  ['notes', ['note', 'text', 'body']],
  ['status', ['status']],
  ['duration', ['duration', 'length', 'runtime', 'time', 'minute', 'min', 'second', 'sec']],
  ['topics', ['topic', 'category', 'categories', 'tag']],
];

const FIELDS_BY_NAME = new Map(
  FIELD_NAMES.flatMap(([field, names]) => names.map((name, rank) => [name, { field, rank }] as const)),
);

/** Ignores case, a plural, a "Joke" or "Bit" prefix and a unit, so "Bit Length (min)" matches `length`. */
function matchHeader(header: string): { field: JokeField; rank: number } | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  const name = header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[([].*/, '')
    .replace(/[\s_:*.,-]+/g, ' ')
    .trim()
    .replace(/^(joke|bit) /, '')
    .replace(/^(duration|length|runtime|time) ?(in )?(m|s|mins?|secs?|minutes|seconds|mm? ss)$/, '$1');
  return FIELDS_BY_NAME.get(name) ?? FIELDS_BY_NAME.get(name.replace(/s$/, ''));
}

export function countNamedFields({ cells }: TableRow): number {
  return new Set(cells.flatMap((cell) => matchHeader(cell)?.field ?? [])).size;
}

/** Returns -1 if the table has no header. */
export function findHeaderIndex(rows: TableRow[]): number {
  const firstRows = rows.slice(0, MAX_HEADER_SEARCH_ROWS);
  const bestRow = maxBy(firstRows, countNamedFields);
  if (bestRow && countNamedFields(bestRow) > 1) return firstRows.indexOf(bestRow);

  // One matching cell could be a joke titled "Time", so it counts only in the table's first row, and in the first
  // column only if it names the title.
  const index = Math.max(
    firstRows.findIndex((row) => row.cells.filter(hasContent).length > 1),
    0,
  );
  const [firstField, ...otherFields] = firstRows[index]?.cells.map((cell) => matchHeader(cell)?.field) ?? [];
  return firstField === 'title' || otherFields.some(Boolean) ? index : -1;
}

/** Keeps `field` on its best column, and gives its other columns `otherField`. */
function resolveConflict(columns: TableColumn[], field: JokeField, otherField: JokeField | null): void {
  const matchingColumns = columns.filter((column) => column.field === field);
  const bestColumn = minBy(matchingColumns, (column) => matchHeader(column.header)?.rank);
  for (const column of matchingColumns) {
    if (column !== bestColumn) column.field = otherField;
  }
}

/** Returns the columns that have a value in some row of `dataRows`. */
export function mapColumns(headers: string[], dataRows: TableRow[]): TableColumn[] {
  const isColumnUsed: boolean[] = [];
  for (const { cells } of dataRows) cells.forEach((cell, index) => (isColumnUsed[index] ||= cell !== ''));

  const columns = times(isColumnUsed.length)
    .filter((index) => isColumnUsed[index])
    .map((index): TableColumn => {
      const header = headers[index]?.trim() ?? '';
      return { index, header, field: matchHeader(header)?.field ?? null };
    });

  // Beside a Title column, a Joke column holds the joke's text.
  resolveConflict(columns, 'title', 'notes');
  resolveConflict(columns, 'status', null);
  resolveConflict(columns, 'duration', null);
  resolveConflict(columns, 'topics', null);

  if (!headers.some((header) => matchHeader(header)?.field === 'title')) {
    const titleColumn = columns.find(({ field, header }) => field === null && !/^(#|no\.?|id|date)$/i.test(header));
    if (titleColumn) titleColumn.field = 'title';
  }
  return columns;
}
