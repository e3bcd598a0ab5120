import minBy from 'lodash/minBy';
import Papa from 'papaparse';

import { countNamedFields, MAX_HEADER_SEARCH_ROWS } from './table-columns';
import { DELIMITER_DECLARATION_PATTERN, parseTableRows, type TableRow } from './table-rows';

const DELIMITERS = ['\t', ',', ';', '|'];
const SAMPLE_LENGTH = 50_000;
// Word processors and notes apps copy a list item as its marker, a tab and its text.
const INDENT_OR_LIST_MARKER_PATTERN = /^([^\p{L}\p{N}]?|\w{1,3}[.)])$/u;

function parseSampleRows(text: string, delimiter: string): TableRow[] {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return sample.includes(delimiter) ? parseTableRows(sample, delimiter).slice(0, MAX_HEADER_SEARCH_ROWS) : [];
}

/** True if most rows have a tab that follows text. */
function isCopiedFromSpreadsheet(text: string): boolean {
  const rows = parseSampleRows(text, '\t');
  const tabularRows = rows.filter(({ cells }) =>
    cells.slice(0, -1).some((cell) => !INDENT_OR_LIST_MARKER_PATTERN.test(cell)),
  );
  return tabularRows.length > rows.length / 2;
}

/** The earliest header wins, because a later one may be text inside a cell. */
function findHeaderDelimiter(text: string): string | undefined {
  return minBy(
    DELIMITERS,
    (delimiter) => parseSampleRows(text, delimiter).find((row) => countNamedFields(row) > 1)?.rowNumber,
  );
}

/** Returns null unless `text` is evidently a table: prose has commas too. */
export function detectDelimiter(text: string): string | null {
  const delimiter = DELIMITER_DECLARATION_PATTERN.exec(text)?.[1] ?? findHeaderDelimiter(text);
  return delimiter ?? (isCopiedFromSpreadsheet(text) ? '\t' : null);
}

/** For a CSV file with no header. Defaults to a comma. */
export function guessCsvDelimiter(text: string): string {
  const config = { delimitersToGuess: DELIMITERS, skipEmptyLines: 'greedy', preview: 1 } as const;
  return Papa.parse(text.slice(0, SAMPLE_LENGTH), config).meta.delimiter;
}
