import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Snapshot } from '@setlight/schema';

/** The fixtures are what released versions wrote. Add one for each new version, and never edit an existing one. */
export function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}

/** Its live records are the jokes "Airport bit" and "Café order ☕", one set list and one show. */
export function readSnapshotFixture(): Snapshot {
  return JSON.parse(readFixture('snapshot-v1.json').toString());
}

export function buildSnapshotDocument(content: string | Buffer) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name: 'backup.json', sizeBytes: bytes.length, readBytes: async () => bytes };
}
