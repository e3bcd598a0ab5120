import { createStore, del, entries, set } from 'idb-keyval';
import throttle from 'lodash/throttle';

import type { DocumentPicker, PickedDocument } from '@/platform/files';

import { createMemoryFileStore } from '../fakes/memory-file-store';

const SAVE_INTERVAL_MS = 250;
const LOW_FREE_SPACE_BYTES = 20_000_000;

const indexedDbStore = createStore('documents', 'files');
const changedPaths = new Set<string>();

const saveChangedFiles = throttle(() => {
  for (const path of changedPaths) {
    const content = documentFiles.files.get(path);
    void (content ? set(path, content.slice(), indexedDbStore) : del(path, indexedDbStore));
  }
  changedPaths.clear();
}, SAVE_INTERVAL_MS);

/** Held in memory and copied to IndexedDB, so that it survives a reload. */
export const documentFiles = createMemoryFileStore('file:///documents/', (path) => {
  changedPaths.add(path);
  saveChangedFiles();
});

/** Allows a recording's segments, and fails to create the file that they are assembled into. */
function simulateFullStorage(): void {
  const { createFile } = documentFiles;
  documentFiles.freeSpaceBytes = 0;
  documentFiles.createFile = (path) => {
    if (path.startsWith('recordings/')) throw new Error(`No free space to create ${path}`);
    return createFile(path);
  };
}

// `?storage=low` causes the recorder's warning, and `?storage=full` also fails its save.
const storageParameter = new URLSearchParams(window.location.search).get('storage');
if (storageParameter === 'low') documentFiles.freeSpaceBytes = LOW_FREE_SPACE_BYTES;
if (storageParameter === 'full') simulateFullStorage();

export const cacheFiles = createMemoryFileStore('file:///cache/');

export async function loadDocumentFiles(): Promise<void> {
  for (const [path, content] of await entries<string, Uint8Array<ArrayBuffer>>(indexedDbStore)) {
    documentFiles.files.set(path, content);
  }
}

function describeFile(file: File): PickedDocument {
  return { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

export const browserDocumentPicker: DocumentPicker = {
  pickDocuments: ({ isMultiple }) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', multiple: isMultiple });
      input.addEventListener('change', () => resolve([...(input.files ?? [])].map(describeFile)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
};
