import type { FileHandle, FileStore } from '@/platform/files';

const DEFAULT_FREE_SPACE_BYTES = 8_000_000_000;

export interface MemoryFileStore extends FileStore {
  /** The content of each file, by relative path. */
  files: Map<string, Uint8Array<ArrayBuffer>>;
  /** Ends with a slash. Change it to simulate the container moving. */
  rootUri: string;
  freeSpaceBytes: number | null;
  /** Resolves a URI from `getUri`, as a native API would. */
  readUri: (uri: string) => Uint8Array<ArrayBuffer>;
}

/** Doubles the underlying buffer when it is full, so that appending is linear. */
function extendBytes(bytes: Uint8Array<ArrayBuffer>, minLength: number): Uint8Array<ArrayBuffer> {
  const length = Math.max(bytes.length, minLength);
  if (length <= bytes.buffer.byteLength) return new Uint8Array(bytes.buffer, 0, length);
  const extendedBytes = new Uint8Array(new ArrayBuffer(length * 2), 0, length);
  extendedBytes.set(bytes);
  return extendedBytes;
}

/** `onChange` is called after each write or deletion. */
export function createMemoryFileStore(rootUri: string, onChange?: (path: string) => void): MemoryFileStore {
  const files: MemoryFileStore['files'] = new Map();

  function getContent(path: string): Uint8Array<ArrayBuffer> {
    const content = files.get(path);
    if (!content) throw new Error(`File ${path} does not exist`);
    return content;
  }

  function setContent(path: string, content: Uint8Array<ArrayBuffer>): void {
    files.set(path, content);
    onChange?.(path);
  }

  function openFile(path: string): FileHandle {
    let content = getContent(path);
    return {
      readBytes: (offset, length) => content.slice(offset, offset + length),
      writeBytes: (offset, bytes) => {
        content = extendBytes(content, offset + bytes.length);
        content.set(bytes, offset);
        setContent(path, content);
      },
      close: () => {},
    };
  }

  const store: MemoryFileStore = {
    files,
    rootUri,
    freeSpaceBytes: DEFAULT_FREE_SPACE_BYTES,
    readUri: (uri) => getContent(uri.replace(store.rootUri, '')),
    getUri: (path) => store.rootUri + path,
    getSizeBytes: (path) => files.get(path)?.length ?? null,
    listFiles: (directoryPath) => [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`)),
    writeText: async (path, text) => setContent(path, new TextEncoder().encode(text)),
    createFile: (path) => {
      setContent(path, new Uint8Array());
      return openFile(path);
    },
    openFile,
    deleteFile: (path) => {
      files.delete(path);
      onChange?.(path);
    },
    getFreeSpaceBytes: () => store.freeSpaceBytes,
  };
  return store;
}
