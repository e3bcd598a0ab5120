import { createHash, randomBytes } from 'node:crypto';

import { and, eq, not, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { tokens } from '../database/tables';

const TOKEN_BYTE_COUNT = 32;

const isExpired = sql<boolean>`${tokens.lastUsedAt} < now() - interval '180 days'`;
// Renewing at most hourly saves a write on most requests.
const needsRenewal = sql<boolean>`${tokens.lastUsedAt} < now() - interval '1 hour'`;

export interface Session {
  userId: string;
  tokenHash: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Also deletes every expired token. */
export async function createToken(database: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.delete(tokens).where(isExpired);
  await database.insert(tokens).values({ tokenHash: hashToken(token), userId });
  return token;
}

/** Returns the session of a valid token, and extends the token's lifetime. */
export async function authenticateToken(database: Database, token: string): Promise<Session | undefined> {
  const tokenHash = hashToken(token);
  const matchesToken = eq(tokens.tokenHash, tokenHash);
  const [row] = await database
    .select({ userId: tokens.userId, needsRenewal })
    .from(tokens)
    .where(and(matchesToken, not(isExpired)));
  if (!row) return undefined;

  if (row.needsRenewal) {
    await database
      .update(tokens)
      .set({ lastUsedAt: sql`now()` })
      .where(matchesToken);
  }
  return { userId: row.userId, tokenHash };
}

export async function revokeToken(database: Database, tokenHash: string): Promise<void> {
  await database.delete(tokens).where(eq(tokens.tokenHash, tokenHash));
}
