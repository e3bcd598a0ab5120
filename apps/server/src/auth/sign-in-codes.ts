import { createHmac, randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@setlight/schema';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { signInCodes } from '../database/tables';

const MAX_ATTEMPT_COUNT = 5;

interface HashedSignInCode {
  emailHmac: string;
  codeHmac: string;
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function hashSignInCode(secret: string, email: string, code: string): HashedSignInCode {
  return {
    emailHmac: createHmac('sha256', secret).update(email).digest('hex'),
    codeHmac: createHmac('sha256', secret).update(`${email}:${code}`).digest('hex'),
  };
}

/** Replaces the address's previous code, and deletes every expired one. */
export async function saveSignInCode(database: Database, hashedCode: HashedSignInCode): Promise<void> {
  const expiresAt = sql`now() + make_interval(mins => ${SIGN_IN_CODE_LIFETIME_MINUTES})`;
  const row = { ...hashedCode, attemptCount: 0, expiresAt };
  await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.emailHmac, set: row });
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, sql`now()`));
}

/** Counts the attempt before it compares the code, so that concurrent guesses cannot exceed the limit. */
export async function consumeSignInCode(database: Database, hashedCode: HashedSignInCode): Promise<boolean> {
  const matchesEmail = eq(signInCodes.emailHmac, hashedCode.emailHmac);
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(matchesEmail, lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT), gt(signInCodes.expiresAt, sql`now()`)));
  if (attempt.rowCount !== 1) return false;

  const deletion = await database
    .delete(signInCodes)
    .where(and(matchesEmail, eq(signInCodes.codeHmac, hashedCode.codeHmac)));
  return deletion.rowCount === 1;
}
