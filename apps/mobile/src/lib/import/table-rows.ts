import Papa from 'papaparse';

export interface TableRow {
  /** Counts from 1 and includes empty rows, as a spreadsheet does. */
  rowNumber: number;
  cells: string[];
  hasUnclosedQuote: boolean;
}

/** Excel reads a first line such as `sep=;` as the delimiter, and does not display it. */
export const DELIMITER_DECLARATION_PATTERN = /^"?sep=([,;|\t])"?[,;\t ]*(?:\r\n?|\n)/i;

function normalizeToken(token: string, quotedField: string | undefined): string {
  if (quotedField !== undefined) return quotedField;
  if (token.startsWith('\r')) return '\n';
  const field = token.trim();
  const startsWithQuotation = field.startsWith('"') && field.includes('"', 1);
  return startsWithQuotation ? `"${field.replaceAll('"', '""')}"` : field;
}

/**
 * Rewrites what papaparse would misread: mixed line endings, spaces around a field, and an unquoted field that starts
 * with a quotation, which is how spreadsheets copy `"Hello," she said` to the clipboard.
 */
function normalizeFields(text: string, delimiter: string): string {
  const quotedField = ` *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}\r\n]|$)`;
  const unquotedField = `[^${delimiter}\r\n]+`;
  return text.replace(new RegExp(`${quotedField}|${unquotedField}|\r\n?`, 'g'), normalizeToken);
}

export function hasContent(cell: string): boolean {
  return cell.trim() !== '';
}

/** Returns the rows that are not empty. */
export function parseTableRows(text: string, delimiter: string): TableRow[] {
  const tableText = normalizeFields(text.replace(DELIMITER_DECLARATION_PATTERN, ''), delimiter);
  const { data, errors } = Papa.parse<string[]>(tableText, { delimiter, newline: '\n' });
  const invalidRowIndexes = new Set(errors.map((error) => error.row));
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells, hasUnclosedQuote: invalidRowIndexes.has(index) }))
    .filter((row) => row.cells.some(hasContent));
}
