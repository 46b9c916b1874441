import { runStorageOperation } from '../../src/utils/adapters/runStorageOperation';
import type { Files } from '../../src/utils/ports/Files';
import { openWorkerAppender } from './openWorkerAppender';

async function getDirectory(names: readonly string[], create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

async function resolvePath(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  return [await getDirectory(names.slice(0, -1), create), names[names.length - 1]];
}

async function getFileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const [directory, name] = await resolvePath(path, create);
  return directory.getFileHandle(name, { create });
}

const getFile = async (path: string): Promise<File> => (await getFileHandle(path)).getFile();
const readBlob = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

function defaultIfMissing<Value>(value: Value): (error: DOMException) => Value {
  return (error) => {
    if (error.name !== 'NotFoundError') throw error;
    return value;
  };
}

/** Chromium implements `move`, but TypeScript's DOM types omit it. */
type Movable = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

/** The browser's origin-private file system. */
export const opfsFiles: Files = {
  read: (path) => runStorageOperation('read', () => getFile(path).then(readBlob)),

  readRange: (path, offset, length) =>
    runStorageOperation('read', async () => readBlob((await getFile(path)).slice(offset, offset + length))),

  write: (path, bytes) =>
    runStorageOperation('write', async () => {
      const stream = await (await getFileHandle(path, true)).createWritable();
      await stream.write(bytes as Uint8Array<ArrayBuffer>);
      await stream.close();
    }),

  openAppender: (path) =>
    runStorageOperation('write', () => getFileHandle(path, true).then(openWorkerAppender)),

  size: (path) =>
    runStorageOperation('read', () => getFile(path).then(({ size }) => size, defaultIfMissing(null))),

  list: (path) =>
    runStorageOperation('read', () =>
      getDirectory(path.split('/')).then(
        (directory) => Array.fromAsync(directory.keys()),
        defaultIfMissing([]),
      ),
    ),

  move: (from, to) =>
    runStorageOperation('write', async () =>
      ((await getFileHandle(from)) as Movable).move(...(await resolvePath(to, true))),
    ),

  remove: (path) =>
    runStorageOperation('write', () =>
      resolvePath(path)
        .then(([directory, name]) => directory.removeEntry(name, { recursive: true }))
        .catch(defaultIfMissing(undefined)),
    ),

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  uri: (path) => runStorageOperation('read', async () => URL.createObjectURL(await getFile(path))),
};
