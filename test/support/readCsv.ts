import { readFileSync } from 'node:fs';

/** The fixtures hold no quotes and no commas inside fields. */
export function readCsv(name) {
  const [, ...lines] = readFileSync(`test/fixtures/${name}`, 'utf8').trim().split(/\r?\n/);
  return lines.map((line) =>
    line.split(',').map((field) => (/^-?[\d.]+$/.test(field) ? Number(field) : field)),
  );
}
