/** Two servers on one store: a folder, or the S3 bucket that againstSeaweed.ts hands in. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { openFolderStore } from '../../dev/server/folderStore';
import { readSettings } from '../../server/readSettings';
import { openS3Store } from '../../server/s3Store';
import { Install, pdfOf } from './support/Install';
import { listen } from './support/listen';
import { spawnServer } from './support/spawnServer';

const MB = 1024 * 1024;
const DAY_MS = 86_400_000;
const s3 = JSON.parse(process.env.CONTRACT_S3_SETTINGS ?? 'null');

let folder, store, servers, a, b, install, reportId;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'kelvmark-'));
  store = await (s3
    ? openS3Store(readSettings({ ...s3, PUBLIC_URL: 'http://127.0.0.1' }))
    : openFolderStore(folder));
  const start = () => (s3 ? spawnServer(s3) : listen({ store }));
  servers = [await start(), await start()];
  [a, b] = servers.map(({ url }) => url);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await rm(folder, { recursive: true });
});

beforeEach(() => {
  install = new Install();
  reportId = randomUUID();
});

async function share(pdf) {
  expect((await install.put(a, reportId, pdf)).status).toBe(200);
  return (await install.link(a, reportId)).json();
}

async function expectServed(url, pdf) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  expect(Buffer.from(await response.arrayBuffer()).equals(pdf)).toBe(true);
  return response;
}

async function expectGone(url) {
  const response = await fetch(url);
  expect(response.status).toBe(410);
  expect(response.headers.get('content-type')).toContain('text/html');
  expect(await response.text()).toContain('It has expired, or the report was deleted.');
}

describe(`the report server over ${s3 ? 'S3' : 'a folder'}`, () => {
  test('an upload answers with the key made of both IDs', async () => {
    const response = await install.put(a, reportId, pdfOf(100));
    expect(await response.json()).toEqual({ remoteKey: `${install.id}_${reportId}` });
  });

  test('a link made by one server is served by the other, byte for byte and uncached', async () => {
    const pdf = pdfOf(3 * MB);
    const { shareUrl } = await share(pdf);
    const { headers } = await expectServed(shareUrl.replace(a, b), pdf);
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(headers.get('content-length')).toBe('3145728');
    expect(headers.get('cache-control')).toBe('no-store');
  });

  test('a PDF that compresses well comes back unchanged', async () => {
    const pdf = Buffer.from(`%PDF-1.4\n${'0 0 m\n'.repeat(50_000)}%%EOF`);
    await expectServed((await share(pdf)).shareUrl, pdf);
  });

  test('a link shows neither ID, as text or as bytes', async () => {
    const { shareUrl } = await share(pdfOf(100));
    const token = Buffer.from(shareUrl.split('/').pop(), 'base64url');
    const views = [shareUrl, token.toString('hex'), token.toString('latin1')].join();
    for (const id of [install.id, reportId]) expect(views).not.toContain(id.slice(0, 8));
  });

  test('a link with any one character changed, added or dropped is dead', async () => {
    const { shareUrl } = await share(pdfOf(100));
    for (let i = shareUrl.lastIndexOf('/') + 1; i <= shareUrl.length; i++) {
      await expectGone(shareUrl.slice(0, i) + (shareUrl[i] === 'z' ? 'y' : 'z') + shareUrl.slice(i + 1));
    }
    await expectGone(shareUrl.slice(0, -1));
  });

  test('a link serves the PDF for 7 days, then says so, and a new link works', async () => {
    const pdf = pdfOf(100);
    const before = Date.now();
    const { shareUrl, expiresAt } = await share(pdf);
    expect(Date.parse(expiresAt)).toBeGreaterThanOrEqual(before + 7 * DAY_MS);
    expect(Date.parse(expiresAt)).toBeLessThanOrEqual(Date.now() + 7 * DAY_MS);

    let now = Date.parse(expiresAt) - 1;
    const later = await listen({ store, nowMs: () => now });
    servers.push(later);
    await expectServed(shareUrl.replace(a, later.url), pdf);
    now += 1;
    await expectGone(shareUrl.replace(a, later.url));
    await expectServed((await (await install.link(later.url, reportId)).json()).shareUrl, pdf);
    await expectGone(shareUrl.replace(a, later.url));
  });

  test('a link already handed out serves the replacement', async () => {
    const { shareUrl } = await share(pdfOf(500));
    const corrected = pdfOf(300);
    await install.put(b, reportId, corrected);
    await expectServed(shareUrl, corrected);
  });

  test('deleting ends the links for good, even if the report is uploaded again', async () => {
    const { shareUrl } = await share(pdfOf(100));
    expect((await install.delete(b, reportId)).status).toBe(204);
    await expectGone(shareUrl);
    expect((await install.link(a, reportId)).status).toBe(404);
    await share(pdfOf(100));
    await expectGone(shareUrl);
  });

  test('deleting what was never uploaded succeeds', async () => {
    expect((await install.delete(a, reportId)).status).toBe(204);
  });

  test.each([
    ['another install', () => new Install().headers, 403],
    ['a caller without a secret', () => ({}), 401],
    ['a caller who knows only the install ID', () => ({ authorization: `Bearer ${install.id}` }), 401],
  ])('%s cannot replace, link or delete a report', async (_, headers, status) => {
    const pdf = pdfOf(100);
    const { shareUrl } = await share(pdf);
    expect((await install.put(b, reportId, pdfOf(100), headers())).status).toBe(status);
    expect((await install.link(b, reportId, headers())).status).toBe(status);
    expect((await install.delete(b, reportId, headers())).status).toBe(status);
    await expectServed(shareUrl, pdf);
  });

  test('two installs can use the same report ID', async () => {
    const pdf = pdfOf(100);
    const { shareUrl } = await share(pdf);
    const other = new Install();
    expect((await other.put(a, reportId, pdfOf(100))).status).toBe(200);
    await other.delete(a, reportId);
    await expectServed(shareUrl, pdf);
  });

  test.each(['report', '..%2F..%2Freport', 'a_b'])('the report ID %s is refused', async (id) => {
    expect((await install.put(a, id, pdfOf(100))).status).toBe(400);
    expect((await install.delete(a, id)).status).toBe(400);
  });

  test.each([
    ['an empty body', Buffer.alloc(0)],
    ['HTML', Buffer.from('<p>%PDF-1.4 %%EOF</p>')],
    ['a large body of zeros', Buffer.alloc(8 * MB)],
    ['the first bytes of a header', Buffer.from('%PD')],
    ['half a PDF', pdfOf(2 * MB).subarray(0, MB)],
  ])('%s is refused, and the earlier file stays whole', async (_, body) => {
    const pdf = pdfOf(100);
    const { shareUrl } = await share(pdf);
    const response = await install.put(a, reportId, body);
    expect(response.status).toBe(415);
    expect(await response.json()).toEqual({ code: 'not-pdf', message: 'The body must be a whole PDF.' });
    await pause(200);
    await expectServed(shareUrl, pdf);
  });

  test.each([
    ['over 50 MB', 50 * MB + 1, '%PDF-', 413],
    ['not a PDF', 40 * MB, 'GIF89', 415],
    ['of unknown length', undefined, '%PDF-', 411],
  ])('a body %s is refused after its first bytes', async (_, byteLength, start, status) => {
    const upload = install.beginPut(a, reportId, byteLength);
    upload.write(start);
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(status);
  });

  test('a PDF of exactly 50 MB is kept', async () => {
    const pdf = pdfOf(50 * MB);
    await expectServed((await share(pdf)).shareUrl, pdf);
  });

  test('a PDF that arrives byte by byte is kept', async () => {
    const pdf = pdfOf(20);
    const upload = install.beginPut(a, reportId, pdf.length);
    const answered = once(upload, 'response');
    for (const byte of pdf) await pause(5, upload.write(Buffer.of(byte)));
    upload.end();
    expect((await answered)[0].resume().statusCode).toBe(200);
    await expectServed((await (await install.link(a, reportId)).json()).shareUrl, pdf);
  });

  test('an upload that breaks off leaves the earlier file whole', async () => {
    const pdf = pdfOf(MB);
    const { shareUrl } = await share(pdf);
    const upload = install.beginPut(a, reportId, 20 * MB);
    await new Promise((resolve) => upload.write(pdfOf(12 * MB), resolve));
    await expectServed(shareUrl, pdf);
    upload.destroy();
    await pause(500);
    await expectServed(shareUrl, pdf);
  });

  test('of simultaneous uploads to both servers, one is kept whole', async () => {
    const { shareUrl } = await share(pdfOf(100));
    const pdfs = [1, 2, 3, 4].map(() => pdfOf(MB));
    await Promise.all(pdfs.map((pdf, i) => install.put(i % 2 ? a : b, reportId, pdf)));
    const kept = Buffer.from(await (await fetch(shareUrl)).arrayBuffer());
    expect(pdfs.filter((pdf) => pdf.equals(kept))).toHaveLength(1);
  });

  test('the log holds no secret, ID, link or address', async () => {
    const { shareUrl } = await share(pdfOf(100));
    for (const url of [shareUrl, `${shareUrl}/more`, `${shareUrl}%`]) await (await fetch(url)).arrayBuffer();
    await install.delete(a, reportId);
    await pause(100);
    const log = servers[0].log();
    expect(log).toContain('"method":"GET","route":"/r/:token","statusCode":200');
    for (const word of [install.secret, install.id, reportId, shareUrl.split('/').pop(), '127.0.0.1']) {
      expect(log).not.toContain(word);
    }
  });
});
