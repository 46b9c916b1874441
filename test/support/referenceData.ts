import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const folder = process.env.REFERENCE_DATA;

/** Real frames are other people's files, so they live outside the project. Without them their tests skip. */
export const hasReferenceData = Boolean(folder);

export const referencePath = (path) => join(folder, path);

export const readReference = (path) => readFileSync(referencePath(path));

export const readManifest = (subfolder) => JSON.parse(readReference(`${subfolder}/manifest.json`).toString());
