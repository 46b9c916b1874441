import type { Files } from '../ports/Files';

/** Returns an empty array if `path` does not exist. */
export async function readOptionalFile(files: Files, path: string): Promise<Uint8Array> {
  return (await files.size(path)) ? files.read(path) : new Uint8Array();
}
