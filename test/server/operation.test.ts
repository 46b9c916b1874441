import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { readSettings } from '../../server/readSettings';
import { openS3Store } from '../../server/s3Store';
import { Install, pdfOf } from './support/Install';
import { listen } from './support/listen';
import { spawnServer } from './support/spawnServer';

let bucket, bucketStatus, settings, server;

beforeEach(async () => {
  bucketStatus = 200;
  bucket = createServer((_, response) => response.writeHead(bucketStatus).end()).listen(0, '127.0.0.1');
  await once(bucket, 'listening');
  settings = {
    S3_ENDPOINT: `http://127.0.0.1:${bucket.address().port}/`,
    S3_BUCKET: 'reports',
    S3_ACCESS_KEY_ID: randomUUID(),
    S3_SECRET_ACCESS_KEY: randomUUID(),
    PUBLIC_URL: 'https://reports.example',
  };
});

afterEach(async () => {
  await server?.stop();
  bucket.close().closeAllConnections();
});

async function start(options = {}) {
  server = await listen({ store: await openS3Store(readSettings(settings)), ...options });
  return server.url;
}

describe('starting', () => {
  test('names every missing or wrong setting, and no value', async () => {
    const error = await spawnServer({
      S3_BUCKET: '',
      S3_ACCESS_KEY_ID: 'hush',
      PUBLIC_URL: 'hush',
      PORT: 'hush',
    }).catch((e) => e);
    expect(error.message.split('\n')).toEqual(
      expect.arrayContaining([
        "Exit code 1: Kelvmark's report server cannot start.",
        'S3_ENDPOINT is missing.',
        'S3_BUCKET is missing.',
        'S3_SECRET_ACCESS_KEY is missing.',
        'PUBLIC_URL must be an http or https address.',
        'PORT must be a whole number above 0.',
      ]),
    );
    expect(error.message).not.toMatch(/hush|S3_ACCESS_KEY_ID/);
  });

  test('stops when the store refuses the keys', async () => {
    bucketStatus = 403;
    await expect(spawnServer(settings)).rejects.toThrow('The bucket did not open (S3_403)');
  });
});

test.each([
  ['fails', () => (bucketStatus = 500), 'S3_500'],
  ['refuses', () => (bucketStatus = 403), 'S3_403'],
  ['is down', () => bucket.close().closeAllConnections(), 'ECONNREFUSED'],
])('when the store %s, every call is a 503 and the log names the fault', async (_, breakStore, fault) => {
  const url = await start();
  breakStore();
  const [install, id] = [new Install(), randomUUID()];
  expect((await install.put(url, id, pdfOf(2_000_000))).status).toBe(503);
  expect((await install.link(url, id)).status).toBe(503);
  expect((await install.delete(url, id)).status).toBe(503);
  expect(server.log()).toContain(`"fault":"${fault}"`);
  expect(server.log()).not.toContain('127.0.0.1');
});

describe('the rate limit', () => {
  const statusFor = async (url, caller) =>
    (await fetch(url, { headers: { 'x-forwarded-for': caller } })).status;

  test('refuses a caller over it and says when to return, but never the health check', async () => {
    const url = await start({ requestsPerMinute: 2 });
    const install = new Install();
    expect((await fetch(`${url}/r/guess`)).status).toBe(410);
    expect((await install.delete(url, randomUUID())).status).toBe(204);
    const refused = await install.put(url, randomUUID(), pdfOf(100));
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  test.each([
    ['counts callers apart behind a trusted proxy', 'loopback', 410],
    ['ignores what an untrusted caller says about itself', undefined, 429],
  ])('%s', async (_, trustedProxies, second) => {
    const url = `${await start({ requestsPerMinute: 1, trustedProxies })}/r/guess`;
    expect([await statusFor(url, '192.0.2.1'), await statusFor(url, '192.0.2.2')]).toEqual([410, second]);
  });
});
