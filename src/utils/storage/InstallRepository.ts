import { z } from 'zod';
import type { Install } from '../ports/ReportService';
import type { Services } from '../ports/Services';
import { createMirroredRecords } from './MirroredRecords';

const SECRET_BYTES = 32;

const schema = z.object({ version: z.literal(1), id: z.uuid(), secret: z.hex().length(2 * SECRET_BYTES) });

export interface InstallRepository {
  /** Undefined until the first upload. */
  find(): Promise<Install | undefined>;
  create(): Promise<Install>;
}

/** Formats the first 16 bytes of `hash` as a version 8 UUID, as the server does. */
function formatUuid(hash: string): string {
  const variant = '89ab'[parseInt(hash[16], 16) % 4];
  const groups = [
    hash.slice(0, 8),
    hash.slice(8, 12),
    `8${hash.slice(13, 16)}`,
    variant + hash.slice(17, 20),
    hash.slice(20, 32),
  ];
  return groups.join('-');
}

export function createInstallRepository({ files, records, phone, sha256 }: Services): InstallRepository {
  const repository = createMirroredRecords({
    files,
    records,
    name: 'install',
    format: { version: 1, schema },
  });
  return {
    find: async () => (await repository.load()).values[0],

    async create() {
      const secret = Array.from(phone.randomBytes(SECRET_BYTES), (byte) =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
      const install = { version: 1 as const, id: formatUuid(await sha256(secret)), secret };
      await repository.save(install);
      return install;
    },
  };
}
