import { sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';

export function countIndexSegments({ orm }: Database) {
  return orm.all(sql`select distinct segid from joke_search_index_idx`).length;
}
