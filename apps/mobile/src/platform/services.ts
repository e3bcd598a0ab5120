import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { ComponentType } from 'react';

import type { AppearancePreference, ColorScheme } from '@/constants/theme';

import type { AudioServices } from './audio';
import type { BackupServices } from './backup-services';
import type { DocumentPicker, FileStore } from './files';
import type { MailComposer, Printer, ShareSheet } from './sharing';

export type SqliteOrm = BaseSQLiteDatabase<'sync', unknown>;

export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Makes native controls, such as the keyboard and pickers, follow the app's appearance. */
  setAppearance: (appearance: AppearancePreference) => void;
}

export interface DateTimeInputProps {
  value: Date;
  colorScheme: ColorScheme;
  onChange: (value: Date) => void;
}

/** Everything that runs only on a device. The entry point passes an implementation to `App`. */
export interface PlatformServices extends AudioServices, BackupServices {
  buildInfo: { version: string; sourceUrl: string };
  openDatabase: () => Promise<SqliteOrm>;
  createUuid: () => string;
  documentFiles: FileStore;
  /** The system may delete these files while the app is not running. */
  cacheFiles: FileStore;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  mailComposer: MailComposer;
  printer: Printer;
  systemSettings: SystemSettings;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
