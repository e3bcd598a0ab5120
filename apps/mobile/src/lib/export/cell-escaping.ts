const FORMULA_PATTERN = /^\s*[=+\-@]/;
// Text that a spreadsheet would store as a number, date, time or boolean, such as "007", "9/11" or "May 5".
const VALUE_WORD_PATTERN =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?\b|oct(ober)?|(nov|dec)(ember)?|[ap]m|e/gi;
const NUMERIC_PATTERN = /^[\d\s.,:/%$€£()+-]+$/;
const BOOLEAN_PATTERN = /^(true|false)$/i;
const MAX_VALUE_LENGTH = 40;

function isSpreadsheetValue(text: string): boolean {
  if (text.length > MAX_VALUE_LENGTH) return false;
  return BOOLEAN_PATTERN.test(text) || (/\d/.test(text) && NUMERIC_PATTERN.test(text.replace(VALUE_WORD_PATTERN, '')));
}

/** Ignores leading apostrophes, so that text which only looks escaped is escaped again. */
function needsEscaping(text: string): boolean {
  const content = text.replace(/^'+/, '');
  return FORMULA_PATTERN.test(content) || isSpreadsheetValue(content) || content.includes('\r');
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or rewrite. */
export function escapeCell(text: string): string {
  return needsEscaping(text) ? `'${text}` : text;
}

/** The inverse of `escapeCell`. A cell that was not escaped gets LF line endings. */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && needsEscaping(cell) ? cell.slice(1) : cell.replace(/\r\n?/g, '\n');
}
