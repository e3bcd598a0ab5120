import type { PlatformServices } from '@/platform/services';

import { openBrowserDatabase } from './browser-database';
import { BrowserDateTimeInput } from './browser-date-time-input';
import { browserSystemSettings } from './browser-system-settings';

export const previewServices: PlatformServices = {
  openDatabase: openBrowserDatabase,
  createUuid: () => crypto.randomUUID(),
  systemSettings: browserSystemSettings,
  DateTimeInput: BrowserDateTimeInput,
};
