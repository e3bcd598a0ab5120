import { Directory, File, FileMode, Paths, type FileHandle as NativeFileHandle } from 'expo-file-system';

import type { FileHandle, FileStore } from '../files';

function wrapHandle(nativeHandle: NativeFileHandle): FileHandle {
  return {
    readBytes: (offset, length) => {
      nativeHandle.offset = offset;
      return nativeHandle.readBytesSync(length);
    },
    writeBytes: (offset, bytes) => {
      nativeHandle.offset = offset;
      nativeHandle.writeBytesSync(bytes);
    },
    close: () => nativeHandle.close(),
  };
}

export function createFileStore(rootDirectory: Directory): FileStore {
  function createEmptyFile(path: string): File {
    const file = new File(rootDirectory, path);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  return {
    getUri: (path) => new File(rootDirectory, path).uri,
    getSizeBytes: (path) => {
      const file = new File(rootDirectory, path);
      return file.exists ? file.size : null;
    },
    listFiles: (directoryPath) => {
      const directory = new Directory(rootDirectory, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => `${directoryPath}/${file.name}`);
    },
    writeText: async (path, text) => createEmptyFile(path).write(text),
    createFile: (path) => wrapHandle(createEmptyFile(path).open(FileMode.ReadWrite)),
    openFile: (path) => wrapHandle(new File(rootDirectory, path).open(FileMode.ReadOnly)),
    deleteFile: (path) => {
      const file = new File(rootDirectory, path);
      if (file.exists) file.delete();
    },
    getFreeSpaceBytes: () => Paths.availableDiskSpace ?? null,
  };
}
