import { getLowStorageMinutes } from './recording-storage';
import { createMemoryFileStore } from '../../../../../dev/fakes/memory-file-store';

it.each([
  [null, null],
  [50_000_000, null],
  [49_999_999, 52],
  [500_000, 0],
])('with %p free bytes returns %p', (freeSpaceBytes, expected) => {
  const files = createMemoryFileStore('file:///documents/');
  files.freeSpaceBytes = freeSpaceBytes;

  expect(getLowStorageMinutes(files)).toBe(expected);
});
