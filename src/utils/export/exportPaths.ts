import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import type { Files } from '../ports/Files';

const EXPORTS_DIRECTORY = 'exports';
const formatDay = (date: Date): string => format(date, 'yyyyMMdd');

/** Returns `baseName.extension`, with a suffix `_2`, `_3`… if `existingNames` contains it. */
export function findUniqueFileName(
  baseName: string,
  extension: string,
  existingNames: ReadonlySet<string>,
): string {
  let name = `${baseName}.${extension}`;
  for (let suffix = 2; existingNames.has(name); suffix++) name = `${baseName}_${suffix}.${extension}`;
  return name;
}

export async function createExportPath(
  files: Files,
  now: Date,
  baseName: string,
  extension: string,
): Promise<string> {
  const directory = `${EXPORTS_DIRECTORY}/${formatDay(now)}`;
  return `${directory}/${findUniqueFileName(baseName, extension, new Set(await files.list(directory)))}`;
}

/** Keeps today's and yesterday's exports, because the target app may read a shared file later. */
export async function removeOldExports(files: Files, now: Date): Promise<void> {
  for (const day of await files.list(EXPORTS_DIRECTORY)) {
    if (day < formatDay(subDays(now, 1))) await files.remove(`${EXPORTS_DIRECTORY}/${day}`);
  }
}
