import type { Show } from '@setlight/schema';
import dayjs from 'dayjs';
import sumBy from 'lodash/sumBy';

import { SECONDS_PER_MINUTE } from '@/lib/duration';
import { formatCount, formatInteger } from '@/lib/text';

export interface ShowMonth<TShow> {
  /** The first instant of the month in the device's time zone. */
  startsAt: string;
  shows: TShow[];
}

export function getMonthStart(timestamp: string): string {
  return dayjs(timestamp).startOf('month').toISOString();
}

/** `shows` must be sorted newest first, which allows one date calculation per month instead of one per show. */
export function groupShowsByMonth<TShow extends Pick<Show, 'performedAt'>>(
  shows: readonly TShow[],
): ShowMonth<TShow>[] {
  const months: ShowMonth<TShow>[] = [];
  for (const show of shows) {
    const month = months.at(-1);
    if (month && show.performedAt >= month.startsAt) {
      month.shows.push(show);
    } else {
      months.push({ startsAt: getMonthStart(show.performedAt), shows: [show] });
    }
  }
  return months;
}

/** Formats as "3 shows · 20 min on stage", without the time if it rounds to zero. */
export function formatShowTotals(shows: readonly Pick<Show, 'durationSec'>[]): string {
  const showCount = formatCount(shows.length, 'show');
  const totalMinutes = Math.round(sumBy(shows, (show) => show.durationSec ?? 0) / SECONDS_PER_MINUTE);
  return totalMinutes === 0 ? showCount : `${showCount} · ${formatInteger(totalMinutes)} min on stage`;
}
