import { randomUUID } from 'expo-crypto';

import type { PlatformServices } from '../services';
import { openDatabase } from './database';
import { DateTimeInput } from './date-time-input';
import { systemSettings } from './system-settings';

export const expoServices: PlatformServices = {
  openDatabase,
  createUuid: randomUUID,
  systemSettings,
  DateTimeInput,
};
