import { lte, sql } from 'drizzle-orm';

import { performedJokes } from '@/data/database/tables';

/** Matches the performed jokes that count in a history: their show is live and not later than placeholder `now`. */
export const IS_IN_PAST_SHOW = lte(performedJokes.performedAt, sql.placeholder('now'));
