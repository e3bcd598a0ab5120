import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './duration';

const MAX_MINUTES_WITHOUT_HOURS = 99;

export interface DurationField {
  label: string;
  unitSec: number;
  maxValue: number;
  /** As the user typed it, so it may be invalid. */
  text: string;
}

/** Splits `durationSec` into minutes and seconds, and hours too if `maxSec` exceeds 99:59. */
export function splitDuration(durationSec: number, maxSec: number): DurationField[] {
  const maxMinutes = Math.floor(maxSec / SECONDS_PER_MINUTE);
  const hasHours = maxMinutes > MAX_MINUTES_WITHOUT_HOURS;
  const hours = { label: 'Hours', unitSec: SECONDS_PER_HOUR, maxValue: Math.floor(maxSec / SECONDS_PER_HOUR) };
  const minutes = { label: 'Minutes', unitSec: SECONDS_PER_MINUTE, maxValue: hasHours ? 59 : maxMinutes };
  const seconds = { label: 'Seconds', unitSec: 1, maxValue: 59 };

  const units = hasHours ? [hours, minutes, seconds] : [minutes, seconds];
  const clampedSec = Math.min(durationSec, maxSec);
  return units.map((unit) => ({ ...unit, text: String(Math.floor(clampedSec / unit.unitSec) % (unit.maxValue + 1)) }));
}

/** An empty field is valid, and counts as 0. */
export function isDurationFieldValid({ text, maxValue }: DurationField): boolean {
  return /^\d*$/.test(text.trim()) && Number(text) <= maxValue;
}

/** Returns the total in seconds, or null if a field is invalid. */
export function joinDurationFields(fields: readonly DurationField[]): number | null {
  if (!fields.every(isDurationFieldValid)) return null;
  return fields.reduce((totalSec, field) => totalSec + Number(field.text) * field.unitSec, 0);
}
