import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { PdfStore } from '../../server/PdfStore';

/** Stands in for S3. Each report is one file, its link key on the first line, so one rename replaces both. */
export async function openFolderStore(folder: string): Promise<PdfStore> {
  await mkdir(folder, { recursive: true });

  const get: PdfStore['get'] = async (name) => {
    const file = await readFile(join(folder, name)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
    if (!file) return null;
    const lineEnd = file.indexOf('\n');
    const pdf = file.subarray(lineEnd + 1);
    return { linkKey: file.toString('ascii', 0, lineEnd), byteLength: pdf.length, body: Readable.from(pdf) };
  };

  return {
    get,
    linkKeyOf: async (name) => (await get(name))?.linkKey ?? null,
    remove: (name) => rm(join(folder, name), { force: true }),

    async put(name, { linkKey, body }) {
      const partial = join(folder, `${randomUUID()}.partial`);
      const file = createWriteStream(partial);
      const closed = new Promise<void>((resolve) => file.on('close', resolve));
      try {
        file.write(`${linkKey}\n`);
        await pipeline(body, file);
        await rename(partial, join(folder, name));
      } finally {
        await closed;
        await rm(partial, { force: true });
      }
    },
  };
}
