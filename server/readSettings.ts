import { z } from 'zod';

const text = z.string({ error: 'is missing' });
const address = text
  .pipe(z.url({ protocol: /^https?$/, error: 'must be an http or https address' }))
  .transform((url) => url.replace(/\/+$/, ''));
const count = z.coerce.number({ error: 'must be a whole number above 0' }).int().positive();

const settingsSchema = z.object({
  S3_ENDPOINT: address,
  S3_BUCKET: text,
  S3_ACCESS_KEY_ID: text,
  S3_SECRET_ACCESS_KEY: text,
  S3_REGION: text.default('us-east-1'),
  PUBLIC_URL: address,
  HOST: text.default('127.0.0.1'),
  PORT: count.max(65535, 'must be at most 65535').default(8787),
  TRUSTED_PROXIES: text.default('loopback'),
  REQUESTS_PER_MINUTE: count.default(60),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or wrong setting, and none of the values. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'));
}
