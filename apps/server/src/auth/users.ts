import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { users } from '../database/tables';

/** Returns the user's id. */
export async function upsertUser(database: Database, email: string): Promise<string> {
  const [user] = await database
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  if (!user) throw new Error('The upsert into users returned no row');
  return user.id;
}

/** The deletion cascades to the user's tokens and Snapshot. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.delete(users).where(eq(users.id, userId));
}
