import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { PlatformServices, SqliteOrm } from '@/platform/services';

import migrations from './migrations/migrations';

/** The first argument of every repository and query function. */
export interface Database {
  readonly orm: SqliteOrm;
  readonly createUuid: () => string;
  /** Each is called once after every commit of `runWrite`. */
  readonly changeListeners: Set<() => void>;
  /** The open transaction, which nested `runTransaction` and `runWrite` calls join. */
  transaction: { hasChanges: boolean } | null;
}

/** The check reads every child row, so `user_version` holds the migration count at which it last passed. */
function checkForeignKeys(orm: SqliteOrm): void {
  const migrationCount = migrations.journal.entries.length;
  if (orm.get<{ user_version: number }>(sql`PRAGMA user_version`).user_version === migrationCount) return;

  const violations = orm.all(sql`PRAGMA foreign_key_check`);
  if (violations.length > 0) {
    throw new Error(`foreign_key_check found ${violations.length} violations after migration`);
  }
  orm.run(sql.raw(`PRAGMA user_version = ${migrationCount}`));
}

export async function openMigratedDatabase(
  services: Pick<PlatformServices, 'openDatabase' | 'createUuid'>,
): Promise<Database> {
  const orm = await services.openDatabase();
  orm.get(sql`PRAGMA journal_mode = WAL`);
  orm.get(sql`PRAGMA busy_timeout = 5000`);
  // In bytes. The write-ahead log would otherwise keep the size of the largest restore.
  orm.get(sql`PRAGMA journal_size_limit = 8000000`);
  // In KiB. The default of 2,000 would make each search of a large library read from the file again.
  orm.run(sql`PRAGMA cache_size = -16000`);

  // With foreign keys on, a migration that rebuilds a parent table would cascade-delete its children.
  orm.run(sql`PRAGMA foreign_keys = OFF`);
  // The migrator uses only the dialect and session, which every synchronous driver has.
  await migrate(orm as ExpoSQLiteDatabase, migrations);
  checkForeignKeys(orm);
  orm.run(sql`PRAGMA foreign_keys = ON`);

  return { orm, createUuid: services.createUuid, changeListeners: new Set(), transaction: null };
}
