import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteOrm } from '../services';

const DATABASE_FILE_NAME = 'setlight.db';

export async function openDatabase(): Promise<SqliteOrm> {
  return drizzle(await openDatabaseAsync(DATABASE_FILE_NAME));
}
