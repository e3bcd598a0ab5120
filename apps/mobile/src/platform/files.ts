export interface FileHandle {
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes: (offset: number, length: number) => Uint8Array;
  writeBytes: (offset: number, bytes: Uint8Array) => void;
  close: () => void;
}

/** The files under one root directory. Every path is relative to that root. */
export interface FileStore {
  /** The absolute URI, for native APIs. Never store it: the root's path changes between app versions on iOS. */
  getUri: (path: string) => string;
  /** Returns null if the file does not exist. */
  getSizeBytes: (path: string) => number | null;
  /** Returns the paths of the files directly in `directoryPath`; none if it does not exist. */
  listFiles: (directoryPath: string) => string[];
  /** Creates or replaces the file as UTF-8, with any missing parent directories. */
  writeText: (path: string, text: string) => Promise<void>;
  /** Creates or truncates the file, with any missing parent directories, and opens it for writing. */
  createFile: (path: string) => FileHandle;
  /** Opens an existing file for reading. */
  openFile: (path: string) => FileHandle;
  /** Does nothing if the file does not exist. */
  deleteFile: (path: string) => void;
  /** Returns null if the system does not report it. */
  getFreeSpaceBytes: () => number | null;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Offers files of every type, because providers disagree on MIME types. Returns none if the user cancels. */
  pickDocuments: (options: { isMultiple: boolean }) => Promise<PickedDocument[]>;
}
