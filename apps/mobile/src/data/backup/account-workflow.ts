import { getCurrentTimestamp } from '@/data/database/timestamps';
import { BackupError, getFailureReason } from '@/lib/backup/backup-error';

import type { BackupContext } from './backup-context';
import { NEW_QUEUE_ENTRY, type CodeRequest } from './backup-store';
import { clearBase } from './base-repository';

function throwKeychainError(cause: unknown): never {
  throw new BackupError('keychainLocked', { cause });
}

async function assertOnline({ networkMonitor }: BackupContext): Promise<void> {
  if (await networkMonitor.isOffline()) throw new BackupError('offline');
}

async function endSession({ store, tokenStore }: BackupContext): Promise<void> {
  await store.updateState({ isSignedIn: false });
  await tokenStore.deleteToken().catch((error: unknown) => console.warn('Token deletion failed', error));
}

async function readSessionToken(context: BackupContext): Promise<string> {
  // The iOS keychain persists across a reinstall, so a stored token alone is not a session.
  if (!context.store.getState().isSignedIn) throw new BackupError('signedOut');
  const token = await context.tokenStore.readToken().catch(throwKeychainError);
  if (token === null) throw new BackupError('unauthorized');
  return token;
}

/** Runs `operation` with the bearer token, and ends the session if the token is missing or the server refuses it. */
export async function runAuthorized<T>(context: BackupContext, operation: (token: string) => Promise<T>): Promise<T> {
  try {
    const token = await readSessionToken(context);
    await assertOnline(context);
    return await operation(token);
  } catch (error) {
    if (getFailureReason(error) === 'unauthorized') await endSession(context);
    throw error;
  }
}

export async function requestCode(context: BackupContext, email: string): Promise<CodeRequest> {
  await assertOnline(context);
  await context.api.requestCode(email);
  const codeRequest = { email, requestedAt: getCurrentTimestamp() };
  await context.store.updateState({ codeRequest });
  return codeRequest;
}

export async function signIn(context: BackupContext, email: string, code: string): Promise<void> {
  const { database, api, store, tokenStore } = context;
  await assertOnline(context);
  const token = await api.verifyCode(email, code);

  const { accountEmail, autoBackup, lastBackupAt, queueEntry } = store.getState();
  const isSameAccount = email === accountEmail;
  if (!isSameAccount) clearBase(database);
  await tokenStore.writeToken(token).catch(throwKeychainError);
  await store.updateState({
    accountEmail: email,
    isSignedIn: true,
    codeRequest: null,
    autoBackup: autoBackup || accountEmail === null,
    lastBackupAt: isSameAccount ? lastBackupAt : null,
    queueEntry: queueEntry && NEW_QUEUE_ENTRY,
  });
}

/** Works offline: a token that the server could not revoke is deleted from the device, and expires. */
export async function signOut(context: BackupContext): Promise<void> {
  await runAuthorized(context, context.api.revokeToken).catch(() => undefined);
  await endSession(context);
}

export async function deleteAccount(context: BackupContext): Promise<void> {
  await runAuthorized(context, context.api.deleteAccount);
  await endSession(context);
  clearBase(context.database);
  await context.store.updateState({ accountEmail: null, autoBackup: false, lastBackupAt: null, queueEntry: null });
}
