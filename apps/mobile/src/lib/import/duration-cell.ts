import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@/lib/duration';

export type DurationUnit = 'minutes' | 'seconds';

/** The units of the two forms that state none. Null if unknown. */
export interface ColumnUnits {
  /** For `3`. */
  numberUnit: DurationUnit | null;
  /** For `0:45:00`: either 45 minutes, or a spreadsheet's rewrite of `0:45`. */
  clockUnit: DurationUnit | null;
}

type ClockParts = [first: number, second: number, third: number | null];

// Bounds the work of the patterns below.
const MAX_CELL_LENGTH = 40;
const HOURS_PER_HALF_DAY = 12;

const NUMBER = String.raw`((?:\d*[.,])?\d+(?:e[+-]\d\d)?)`;
const MINUTE_UNIT = String.raw`(?:m|mins?|minutes?|['’′])\.?`;
const SECOND_UNIT = String.raw`(?:s|secs?|seconds?|["”]|['’′]{2})\.?`;
const NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
const MINUTES_PATTERN = new RegExp(`^${NUMBER}${MINUTE_UNIT}(?:(?:,|and)?${NUMBER}(?:${SECOND_UNIT})?)?$`);
const SECONDS_PATTERN = new RegExp(`^${NUMBER}${SECOND_UNIT}$`);
const CLOCK_PATTERN = new RegExp(
  String.raw`^(\d*):([0-5]\d)(?::([0-5]\d))?(?:[.,]\d+)?(?:([ap])\.?m\.?|${MINUTE_UNIT})?$`,
);

function normalizeCell(cell: string): string {
  if (cell.length > MAX_CELL_LENGTH) return '';
  return cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/^(~|about|approx\.?)/, '');
}

function parseNumber(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/** No joke lasts 1.2 seconds, so the separator in "1,200" or "1.200" groups thousands. */
function parseSeconds(text = '0'): number {
  return Math.round(parseNumber(text.replace(/^([1-9])[.,](\d{3})$/, '$1$2')));
}

/** Converts a 12-hour time of day to 24 hours, which restores the digits that were typed into the spreadsheet. */
function parseClockParts(text: string): ClockParts | null {
  const match = CLOCK_PATTERN.exec(text);
  if (!match) return null;
  const [, first, second, third, meridiem] = match;
  const meridiemOffset = meridiem === 'p' ? HOURS_PER_HALF_DAY : 0;
  const firstPart = meridiem ? (Number(first) % HOURS_PER_HALF_DAY) + meridiemOffset : Number(first);
  return [firstPart, Number(second), third === undefined ? null : Number(third)];
}

function convertToSeconds(value: number, unit: DurationUnit | null): number | 'ambiguous' {
  if (value === 0) return 0;
  if (unit === null) return 'ambiguous';
  return Math.round(unit === 'minutes' ? value * SECONDS_PER_MINUTE : value);
}

function convertClockParts([first, second, third]: ClockParts, clockUnit: DurationUnit | null): number | 'ambiguous' {
  const hasHours = third !== null && (third > 0 || clockUnit === 'minutes');
  if (hasHours) return first * SECONDS_PER_HOUR + second * SECONDS_PER_MINUTE + third;
  if (third === 0 && first === 0) return convertToSeconds(second, clockUnit);
  // A spreadsheet rewrites 2:30 as 2:30:00.
  return first * SECONDS_PER_MINUTE + second;
}

function inferHeaderUnit(header: string): DurationUnit | null {
  if (/min|[^a-z:]m\W*$/i.test(header)) return 'minutes';
  return /sec|[^a-z:]s\W*$/i.test(header) ? 'seconds' : null;
}

function inferClockUnit(cells: string[]): DurationUnit | null {
  const clocks = cells.map((cell) => parseClockParts(normalizeCell(cell))).filter((parts) => parts !== null);
  if (clocks.some(([, , third]) => third !== null && third > 0)) return 'minutes';
  return clocks.some(([first, , third]) => first > 0 && third === 0) ? 'seconds' : null;
}

export function inferColumnUnits(header: string, cells: string[]): ColumnUnits {
  return { numberUnit: inferHeaderUnit(header), clockUnit: inferClockUnit(cells) };
}

/** Returns whole seconds, `ambiguous` if `units` lacks the unit that `cell` needs, or `invalid`. */
export function parseDurationCell(cell: string, units: ColumnUnits): number | 'ambiguous' | 'invalid' {
  const text = normalizeCell(cell);
  if (NUMBER_PATTERN.test(text)) {
    return units.numberUnit === 'seconds' ? parseSeconds(text) : convertToSeconds(parseNumber(text), units.numberUnit);
  }

  const clockParts = parseClockParts(text);
  if (clockParts) return convertClockParts(clockParts, units.clockUnit);

  const minutesMatch = MINUTES_PATTERN.exec(text);
  if (minutesMatch) return Math.round(parseNumber(minutesMatch[1]) * SECONDS_PER_MINUTE + parseNumber(minutesMatch[2]));

  const secondsMatch = SECONDS_PATTERN.exec(text);
  return secondsMatch ? parseSeconds(secondsMatch[1]) : 'invalid';
}
