import { Zip, ZipPassThrough } from 'fflate';
import { AppError } from '../ports/AppError';
import type { Files } from '../ports/Files';

/** Bytes, or the path of a stored file. */
export type FileContent = Uint8Array | string;

const CHUNK_BYTES = 4e6;
/** ZIP without the Zip64 extension has 32-bit offsets. */
const MAX_ZIP_BYTES = 4e9;

/** Streams an uncompressed ZIP to `path` with bounded memory. Removes the file on failure. */
export async function writeZip(
  files: Files,
  path: string,
  addEntries: (addEntry: (name: string, content: FileContent) => Promise<void>) => Promise<void>,
): Promise<void> {
  const appender = await files.openAppender(path);
  const pendingChunks: Uint8Array[] = [];
  let writtenByteCount = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pendingChunks.push(bytes);
  });

  async function flushChunks(): Promise<void> {
    for (const bytes of pendingChunks.splice(0)) {
      writtenByteCount += bytes.length;
      if (writtenByteCount > MAX_ZIP_BYTES) throw new AppError('share/too-large');
      await appender.append(bytes);
    }
  }

  async function addEntry(name: string, content: FileContent): Promise<void> {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    if (typeof content === 'string') {
      const size = (await files.size(content)) ?? 0;
      for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
        entry.push(await files.readRange(content, offset, CHUNK_BYTES));
        await flushChunks();
      }
    }
    entry.push(typeof content === 'string' ? new Uint8Array() : content, true);
    await flushChunks();
  }

  try {
    await addEntries(addEntry)
      .then(() => zip.end())
      .then(flushChunks)
      .finally(appender.close);
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}
