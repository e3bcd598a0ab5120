import { and, isNull, lte, type SQL } from 'drizzle-orm';

import { shows } from '@/data/database/tables';
import { getCurrentTimestamp } from '@/data/database/timestamps';

/** Matches the shows that count in a joke's or a venue's history. */
export function buildPastShowCondition(): SQL | undefined {
  return and(isNull(shows.deletedAt), lte(shows.performedAt, getCurrentTimestamp()));
}
