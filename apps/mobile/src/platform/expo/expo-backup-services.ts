import axios from 'axios';

import type { BackupServices } from '../backup-services';
import { networkMonitor } from './network-monitor';
import { tokenStore } from './token-store';

const httpClient = axios.create({
  baseURL: process.env.EXPO_PUBLIC_API_URL,
  // React Native's XMLHttpRequest compresses a string body natively when the request has this header.
  adapter: 'xhr',
  headers: { put: { 'Content-Encoding': 'gzip' } },
});

export const expoBackupServices: BackupServices = { httpClient, tokenStore, networkMonitor };
