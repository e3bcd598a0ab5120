import type { SnapshotMeta } from '@setlight/schema';
import { and, eq } from 'drizzle-orm';
import type { QueryResult } from 'pg';

import type { Precondition } from './precondition';
import type { Database } from '../database/database';
import { snapshots } from '../database/tables';

type SnapshotRow = typeof snapshots.$inferSelect;

function writeRow(database: Database, row: SnapshotRow, precondition: Precondition): Promise<QueryResult> {
  switch (precondition.type) {
    case 'none':
      return database.insert(snapshots).values(row).onConflictDoUpdate({ target: snapshots.userId, set: row });
    case 'absent':
      return database.insert(snapshots).values(row).onConflictDoNothing();
    case 'revision':
      return database
        .update(snapshots)
        .set(row)
        .where(and(eq(snapshots.userId, row.userId), eq(snapshots.revision, precondition.revision)));
  }
}

/** Checks `precondition` and writes in one atomic statement. Returns whether it held. */
export async function saveSnapshot(database: Database, row: SnapshotRow, precondition: Precondition): Promise<boolean> {
  const { rowCount } = await writeRow(database, row, precondition);
  return rowCount === 1;
}

export async function findSnapshot(database: Database, userId: string): Promise<SnapshotRow | undefined> {
  const [row] = await database.select().from(snapshots).where(eq(snapshots.userId, userId));
  return row;
}

export async function findSnapshotMeta(database: Database, userId: string): Promise<SnapshotMeta | undefined> {
  const { exportedAt, deviceId, schemaVersion, revision } = snapshots;
  const [meta] = await database
    .select({ exportedAt, deviceId, schemaVersion, revision })
    .from(snapshots)
    .where(eq(snapshots.userId, userId));
  return meta;
}
