import { inferColumnUnits, parseDurationCell, type DurationUnit } from './duration-cell';
import { ImportError } from './import-error';
import { assertJokeCount } from './import-limits';
import type { ParsedSource } from './parsed-joke';
import { findHeaderIndex, mapColumns } from './table-columns';
import { parseTableJoke, quoteCell } from './table-joke';
import { hasContent, parseTableRows, type TableRow } from './table-rows';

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
  const rows = parseTableRows(text, delimiter);
  assertClosedQuotes(rows);

  const headerIndex = findHeaderIndex(rows);
  const skippedRows = rows.slice(0, Math.max(headerIndex, 0));
  const dataRows = rows.slice(headerIndex + 1);
  assertJokeCount(dataRows.length);

  const columns = mapColumns(rows[headerIndex]?.cells ?? [], dataRows);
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
