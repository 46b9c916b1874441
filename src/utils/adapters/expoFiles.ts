import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import type { Files } from '../ports/Files';
import { runStorageOperation } from './runStorageOperation';

const getFile = (path: string): File => new File(Paths.document, path);
const getDirectory = (path: string): Directory => new Directory(Paths.document, path);

function createParentDirectories(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function withHandle<Result>(file: File, mode: FileMode, operation: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

export const expoFiles: Files = {
  read: (path) => runStorageOperation('read', () => getFile(path).bytes()),

  readRange: (path, offset, length) =>
    runStorageOperation('read', () =>
      withHandle(getFile(path), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    ),

  // `File.write` can write a prefix of `bytes` without an error on a nearly full disk.
  write: (path, bytes) =>
    runStorageOperation('write', () =>
      withHandle(createParentDirectories(path), FileMode.Truncate, (handle) => handle.writeBytes(bytes)),
    ),

  async openAppender(path) {
    const handle = await runStorageOperation('write', () =>
      createParentDirectories(path).open(FileMode.Append),
    );
    return {
      append: (bytes) => runStorageOperation('write', () => handle.writeBytes(bytes)),
      close: () => runStorageOperation('write', () => handle.close()),
    };
  },

  size: (path) =>
    runStorageOperation('read', () => {
      const file = getFile(path);
      return file.exists ? file.size : null;
    }),

  list: (path) =>
    runStorageOperation('read', () => {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    }),

  move: (from, to) =>
    runStorageOperation('write', () => getFile(from).move(createParentDirectories(to), { overwrite: true })),

  remove: (path) =>
    runStorageOperation('write', () => {
      [getFile(path), getDirectory(path)].find(({ exists }) => exists)?.delete();
    }),

  freeBytes: () => runStorageOperation('read', () => Paths.availableDiskSpace),

  uri: async (path) => getFile(path).uri,
};
