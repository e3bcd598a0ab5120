import { Paths } from 'expo-file-system';

import { createFileStore } from './file-store';

// jest-expo backs expo-file-system with the in-memory double that the library ships.
const fileStore = createFileStore(Paths.document);

it('writes text into a directory that does not exist yet', async () => {
  await fileStore.writeText('new/jokes.txt', 'Café');

  expect(fileStore.getSizeBytes('new/jokes.txt')).toBe(5);
});

it('replaces an existing file', async () => {
  await fileStore.writeText('replaced.txt', 'first version');

  await fileStore.writeText('replaced.txt', 'second');

  expect(fileStore.getSizeBytes('replaced.txt')).toBe(6);
});

it('overwrites bytes at an offset', () => {
  const handle = fileStore.createFile('recording.m4a');
  handle.writeBytes(0, Uint8Array.of(1, 2, 3, 4));

  handle.writeBytes(2, Uint8Array.of(9));
  handle.close();

  expect([...fileStore.openFile('recording.m4a').readBytes(1, 3)]).toEqual([2, 9, 4]);
});

it('lists files by their relative paths', async () => {
  await fileStore.writeText('listed/a.txt', 'a');

  expect(fileStore.listFiles('listed')).toEqual(['listed/a.txt']);
});

it('lists no files for a missing directory', () => {
  expect(fileStore.listFiles('missing')).toEqual([]);
});

it('reports no size for a missing file', () => {
  expect(fileStore.getSizeBytes('missing.m4a')).toBeNull();
});

it('ignores the deletion of a missing file', () => {
  expect(() => fileStore.deleteFile('missing.m4a')).not.toThrow();
});
