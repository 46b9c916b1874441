import { AppError } from '../../../src/utils/ports/AppError';
import type { Files } from '../../../src/utils/ports/Files';

const getFirstHalf = (bytes) => bytes.slice(0, bytes.length >> 1);

/** An in-memory file system. Each file is a list of chunks. A failed write leaves half of its bytes. */
export class MemoryFiles implements Files {
  chunksByPath = new Map();
  freeByteCount = 50e9;

  constructor(faults) {
    this.faults = faults;
  }

  read(path) {
    return this.readRange(path, 0, Infinity);
  }

  async readRange(path, offset, length) {
    if (!this.chunksByPath.has(path)) throw new AppError('storage/read-failed');
    const slices = [];
    let chunkOffset = 0;
    for (const chunk of this.chunksByPath.get(path)) {
      const start = Math.max(0, offset - chunkOffset);
      const end = Math.min(chunk.length, offset + length - chunkOffset);
      if (start < end) slices.push(chunk.subarray(start, end));
      chunkOffset += chunk.length;
    }
    return new Uint8Array(Buffer.concat(slices));
  }

  async write(path, bytes) {
    this.faults.checkWrite(() => this.chunksByPath.set(path, [getFirstHalf(bytes)]));
    this.chunksByPath.set(path, [bytes]);
  }

  async openAppender(path) {
    this.faults.checkWrite();
    if (!this.chunksByPath.has(path)) this.chunksByPath.set(path, []);
    return {
      append: async (bytes) => {
        this.faults.checkWrite(() => this.appendChunk(path, getFirstHalf(bytes)));
        this.appendChunk(path, bytes);
      },
      close: async () => {},
    };
  }

  appendChunk(path, bytes) {
    this.chunksByPath.get(path).push(bytes);
  }

  async size(path) {
    return this.chunksByPath.get(path)?.reduce((total, chunk) => total + chunk.length, 0) ?? null;
  }

  listRecursively(directory) {
    return [...this.chunksByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async list(directory) {
    const names = this.listRecursively(directory).map(
      (path) => path.slice(directory.length + 1).split('/')[0],
    );
    return [...new Set(names)];
  }

  /** Like expo-file-system, deletes the destination before the rename. */
  async move(source, destination) {
    this.faults.checkWrite(() => this.chunksByPath.delete(destination));
    this.chunksByPath.set(destination, this.chunksByPath.get(source));
    this.chunksByPath.delete(source);
  }

  async remove(path) {
    const paths = [...this.listRecursively(path), path];
    this.faults.checkWrite(() => {
      if (paths.length > 1) this.chunksByPath.delete(paths[0]);
    });
    for (const removedPath of paths) this.chunksByPath.delete(removedPath);
  }

  async freeBytes() {
    return this.freeByteCount;
  }

  async uri(path) {
    return `memory:///${path}`;
  }
}
