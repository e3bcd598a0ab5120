import { jokeInputSchema, type JokeInput } from '@setlight/schema';
import { and, count, eq, isNull, notInArray, type SQL } from 'drizzle-orm';
import * as z from 'zod';

import type { Database } from '@/data/database/database';
import { deleteDeviceState, readDeviceState, writeDeviceState } from '@/data/database/device-state';
import { inIdList } from '@/data/database/in-id-list';
import { renumberSortIndexes, reserveFirstSortIndexes } from '@/data/database/sort-indexes';
import { jokes, performedJokes, setListItems } from '@/data/database/tables';
import { createRecordTimestamps } from '@/data/database/timestamps';
import { runWrite } from '@/data/database/transaction';
import { insertJokeRows } from '@/data/jokes/joke-rows';

const LAST_IMPORT_KEY = 'lastImport';

const importRecordSchema = z.object({ importedAt: z.string(), jokeIds: z.array(z.string()) });

type ImportRecord = z.infer<typeof importRecordSchema>;

export interface ImportSummary {
  importedAt: string;
  /** The imported jokes that an undo removes. */
  removableCount: number;
  /** The live imported jokes that it keeps, because they were edited, added to a set list or performed. */
  retainedCount: number;
}

function buildImportedCondition({ jokeIds }: ImportRecord): SQL | undefined {
  return and(isNull(jokes.deletedAt), inIdList(jokes.id, jokeIds));
}

function buildRemovableCondition({ orm }: Database, record: ImportRecord): SQL | undefined {
  return and(
    buildImportedCondition(record),
    eq(jokes.updatedAt, record.importedAt),
    notInArray(jokes.id, orm.select({ id: setListItems.jokeId }).from(setListItems)),
    notInArray(jokes.id, orm.select({ id: performedJokes.jokeId }).from(performedJokes)),
  );
}

function countJokes({ orm }: Database, condition: SQL | undefined): number {
  return orm.select({ jokeCount: count() }).from(jokes).where(condition).get()?.jokeCount ?? 0;
}

function summarizeImport(database: Database, record: ImportRecord): ImportSummary {
  const removableCount = countJokes(database, buildRemovableCondition(database, record));
  const retainedCount = countJokes(database, buildImportedCondition(record)) - removableCount;
  return { importedAt: record.importedAt, removableCount, retainedCount };
}

/** Inserts `inputs`, in their order, before the existing jokes. Returns their count. */
export function importJokes(database: Database, inputs: readonly JokeInput[]): number {
  const timestamps = createRecordTimestamps();
  const records = inputs.map((input, sortIndex) => ({
    ...jokeInputSchema.parse(input),
    ...timestamps,
    id: database.createUuid(),
    sortIndex,
  }));
  const importRecord: ImportRecord = { importedAt: timestamps.updatedAt, jokeIds: records.map(({ id }) => id) };

  runWrite(database, () => {
    reserveFirstSortIndexes(database, jokes, records.length);
    insertJokeRows(database, records);
    writeDeviceState(database, LAST_IMPORT_KEY, importRecord);
  });
  return records.length;
}

/** Returns null if nothing was imported on this device, or if the last import is undone. */
export function findLastImport(database: Database): ImportSummary | null {
  const record = readDeviceState(database, LAST_IMPORT_KEY, importRecordSchema);
  return record && summarizeImport(database, record);
}

/** Purges the removable jokes. Returns the summary from before the undo, or null if there is no import to undo. */
export function undoLastImport(database: Database): ImportSummary | null {
  const record = readDeviceState(database, LAST_IMPORT_KEY, importRecordSchema);
  if (!record) return null;

  const summary = summarizeImport(database, record);
  runWrite(database, () => {
    database.orm.delete(jokes).where(buildRemovableCondition(database, record)).run();
    renumberSortIndexes(database, jokes);
    deleteDeviceState(database, LAST_IMPORT_KEY);
  });
  return summary;
}
