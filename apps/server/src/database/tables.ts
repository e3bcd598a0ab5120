import { bigint, customType, index, integer, pgTable, text, timestamp, uuid, varchar } from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    emailHmac: text('email_hmac').primaryKey(),
    codeHmac: text('code_hmac').notNull(),
    attemptCount: integer('attempt_count').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

export const tokens = pgTable(
  'tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: timestamp('last_used_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

export const snapshots = pgTable('snapshots', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  revision: text('revision').notNull(),
  // integer and timestamptz would refuse some valid header values, and uuid would change their case.
  schemaVersion: bigint('schema_version', { mode: 'number' }).notNull(),
  exportedAt: text('exported_at').notNull(),
  deviceId: text('device_id').notNull(),
  gzippedJson: bytea('gzipped_json').notNull(),
});

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
