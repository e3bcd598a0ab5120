import { observable, type Observable } from '@legendapp/state';
import { SCHEMA_VERSION } from '@setlight/schema';
import * as z from 'zod';

import { failureReasonSchema } from '@/lib/backup/backup-error';

// One key, so that a change to several fields is atomic.
const STORAGE_KEY = 'backup';

const backupMetaSchema = z.object({
  deviceId: z.guid(),
  schemaVersion: z.int().default(SCHEMA_VERSION),
  autoBackup: z.boolean().default(false),
  lastBackupAt: z.string().nullable().default(null),
  lastRestoreAt: z.string().nullable().default(null),
});

const queueEntrySchema = z.object({
  /** Null until an attempt fails. */
  reason: failureReasonSchema.nullable().catch(null),
  /** Whether the user has been told of this outage. */
  isAnnounced: z.boolean(),
});

const codeRequestSchema = z.object({ email: z.string(), requestedAt: z.string() });

const backupStateSchema = backupMetaSchema.extend({
  queueEntry: queueEntrySchema.nullable().default(null),
  /** The account that the base belongs to. It persists after a sign-out. */
  accountEmail: z.string().nullable().default(null),
  isSignedIn: z.boolean().default(false),
  /** Stored because the system may end the process while the user reads the code in a mail app. */
  codeRequest: codeRequestSchema.nullable().default(null),
});

export type BackupState = z.infer<typeof backupStateSchema>;
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const NEW_QUEUE_ENTRY: z.infer<typeof queueEntrySchema> = { reason: null, isAnnounced: false };

/** The part of AsyncStorage that backup uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface BackupStore {
  state$: Observable<BackupState>;
  getState: () => BackupState;
  /** Resolves once the change is durable. */
  updateState: (changes: Partial<BackupState>) => Promise<void>;
}

export async function loadBackupStore(storage: KeyValueStorage, createUuid: () => string): Promise<BackupStore> {
  const json = await storage.getItem(STORAGE_KEY);
  const state$ = observable(backupStateSchema.parse(json === null ? { deviceId: createUuid() } : JSON.parse(json)));

  return {
    state$,
    getState: () => state$.peek(),
    updateState: async (changes) => {
      const newState = { ...state$.peek(), ...changes };
      state$.set(newState);
      await storage.setItem(STORAGE_KEY, JSON.stringify(newState));
    },
  };
}
