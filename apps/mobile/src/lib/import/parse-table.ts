import { inferColumnUnits, parseDurationCell, type DurationUnit } from './duration-cell';
import { ImportError } from './import-error';
import { assertJokeCount } from './import-limits';
import type { ParsedSource } from './parsed-joke';
import { mapColumns } from './table-columns';
import { parseTableJoke, quoteCell } from './table-joke';
import { hasContent, parseTableRows, type TableRow } from './table-rows';
import { splitTableSections } from './table-sections';

const PREFIX_LENGTH = 1_000_000;

/** Refuses a table far over the limit without parsing all of it. Halving allows for rows that are not jokes. */
function assertPrefixRowCount(text: string, delimiter: string): void {
  if (text.length > PREFIX_LENGTH) assertJokeCount(parseTableRows(text.slice(0, PREFIX_LENGTH), delimiter).length / 2);
}

function assertClosedQuotes(rows: TableRow[]): void {
  const invalidRow = rows.find((row) => row.hasUnclosedQuote);
  if (!invalidRow) return;
  throw new ImportError(
    `Row ${invalidRow.rowNumber} can’t be read`,
    'A cell opens with a quotation mark (") and never closes it. Close or remove the mark, then try again.',
  );
}

function describeSkippedRow({ rowNumber, cells }: TableRow): string {
  return `Row ${rowNumber}: ${quoteCell(cells.filter(hasContent).join(' '))} isn’t a bit, so it’s left out.`;
}

export function parseTable(text: string, delimiter: string, selectedUnit: DurationUnit | null): ParsedSource {
  assertPrefixRowCount(text, delimiter);
  const rows = parseTableRows(text, delimiter);
  assertClosedQuotes(rows);

  const { headers, dataRows, skippedRows } = splitTableSections(rows);
  assertJokeCount(dataRows.length);

  const columns = mapColumns(headers, dataRows);
  const durationColumn = columns.find((column) => column.field === 'duration');
  const durationCells = durationColumn ? dataRows.map((row) => row.cells[durationColumn.index] ?? '') : [];
  const inferredUnits = inferColumnUnits(durationColumn?.header ?? '', durationCells);
  const units = {
    numberUnit: inferredUnits.numberUnit ?? selectedUnit,
    clockUnit: inferredUnits.clockUnit ?? selectedUnit,
  };

  return {
    jokes: dataRows.map((row) => parseTableJoke(row, columns, units)),
    notices: skippedRows.map(describeSkippedRow),
    ambiguousDuration: durationCells.find((cell) => parseDurationCell(cell, inferredUnits) === 'ambiguous') ?? null,
  };
}
