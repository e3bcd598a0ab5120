import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';

import { findHeaderIndex } from './table-columns';
import { hasContent, type TableRow } from './table-rows';

const UNIT_PATTERN = /^[([]?(-|m|s|mins?|secs?|minutes|seconds|(h+:)?mm?:ss)[)\]]?$/i;
const TOTAL_LABEL_PATTERN = /^(grand |sub)?totals?:?$/i;
const TOTAL_VALUE_PATTERN = /^[\d\s.,:]+$/;

interface TableSections {
  /** Empty if the table has no header. */
  headers: string[];
  dataRows: TableRow[];
  /** Titles above the header, repeated headers and totals. */
  skippedRows: TableRow[];
}

function isUnitRow({ cells }: TableRow): boolean {
  return cells.length > 1 && cells.filter(hasContent).every((cell) => UNIT_PATTERN.test(cell));
}

function isTotalRow({ cells }: TableRow): boolean {
  const [label = '', ...values] = cells.filter(hasContent);
  return (
    TOTAL_LABEL_PATTERN.test(label) && values.length > 0 && values.every((value) => TOTAL_VALUE_PATTERN.test(value))
  );
}

function appendUnits(headers: string[], units: string[]): string[] {
  return headers.map((header, index) => (/\w/.test(units[index] ?? '') ? `${header} (${units[index]})` : header));
}

export function splitTableSections(rows: TableRow[]): TableSections {
  const headerIndex = findHeaderIndex(rows);
  const headerCells = rows[headerIndex]?.cells ?? [];
  const bodyRows = rows.slice(headerIndex + 1);
  const unitRow = headerIndex !== -1 && bodyRows[0] && isUnitRow(bodyRows[0]) ? bodyRows.shift() : undefined;
  const [otherRows, dataRows] = partition(bodyRows, (row) => isTotalRow(row) || isEqual(row.cells, headerCells));

  return {
    headers: appendUnits(headerCells, unitRow?.cells ?? []),
    dataRows,
    skippedRows: [...rows.slice(0, Math.max(headerIndex, 0)), ...otherRows],
  };
}
