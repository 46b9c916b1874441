import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import axios from 'axios';
import { openFolderStore } from '../../dev/server/folderStore';
import { createHttpReportService } from '../../src/utils/adapters/httpReportService';
import { Install, pdfOf } from '../server/support/Install';
import { listen } from '../server/support/listen';

const install = new Install();
const reportId = randomUUID();
const remoteKey = `${install.id}_${reportId}`;
const cleanUps = [];

afterEach(async () => {
  jest.useRealTimers().restoreAllMocks();
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

async function realService() {
  const folder = await mkdtemp(join(tmpdir(), 'kelvmark-'));
  const server = await listen({ store: await openFolderStore(folder) });
  cleanUps.push(server.stop, () => rm(folder, { recursive: true }));
  return createHttpReportService(`${server.url}/`);
}

async function serviceThat(respond) {
  const server = createServer((_, response) => respond(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  cleanUps.push(() => server.close().closeAllConnections());
  return createHttpReportService(`http://127.0.0.1:${server.address().port}`);
}

test.each([undefined, ''])('a build whose address is %p has no service', (address) => {
  expect(createHttpReportService(address)).toBeNull();
});

test('the three calls work against the real server, and a view sends only its own bytes', async () => {
  const service = await realService();
  const pdf = pdfOf(300_000);
  const view = new Uint8Array([1, 2, 3, ...pdf, 4]).subarray(3, -1);
  const progress = [];
  expect(await service.upload(install, reportId, view, (share) => progress.push(share))).toEqual({
    remoteKey,
  });
  expect(progress.at(-1)).toBe(1);

  const { shareUrl } = await service.link(install, remoteKey);
  expect(pdf.equals(Buffer.from(await (await fetch(shareUrl)).arrayBuffer()))).toBe(true);

  await service.remove(install, remoteKey);
  await expect(service.link(install, remoteKey)).rejects.toMatchObject({ code: 'upload/missing' });
});

test.each([
  [403, 'upload/refused'],
  [413, 'upload/too-large'],
  [429, 'upload/busy'],
  [502, 'upload/busy'],
])('status %i is %s', async (status, code) => {
  const service = await serviceThat((response) => response.writeHead(status).end());
  await expect(service.upload(install, reportId, pdfOf(100), () => {})).rejects.toMatchObject({ code });
  await expect(service.remove(install, remoteKey)).rejects.toMatchObject({ code });
});

test('a 404 on deleting counts as done', async () => {
  const service = await serviceThat((response) => response.writeHead(404).end());
  await expect(service.remove(install, remoteKey)).resolves.toBeUndefined();
});

test.each([
  ['a dropped connection', (response) => response.destroy()],
  ['a hotspot’s sign-in page', (response) => response.end('<h1>Sign in</h1>')],
])('%s is never taken for success', async (_, respond) => {
  const service = await serviceThat(respond);
  const unreachable = { code: 'upload/unreachable' };
  await expect(service.upload(install, reportId, pdfOf(100), () => {})).rejects.toMatchObject(unreachable);
  await expect(service.link(install, remoteKey)).rejects.toMatchObject(unreachable);
  await expect(service.remove(install, remoteKey)).rejects.toMatchObject(unreachable);
});

test('an upload may take minutes, and is given up 30 s after its last progress', async () => {
  jest.useFakeTimers();
  let request;
  jest.spyOn(axios, 'request').mockImplementation((config) => {
    request = config;
    return new Promise((_, reject) => config.signal.addEventListener('abort', reject));
  });
  const service = createHttpReportService('https://stand-in.local');
  const outcome = service.upload(install, reportId, pdfOf(100), () => {}).catch((error) => error);

  for (const progress of [0.2, 0.4, 0.6, 0.8]) {
    jest.advanceTimersByTime(29_000);
    request.onUploadProgress({ progress });
  }
  jest.advanceTimersByTime(29_999);
  expect(request.signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(await outcome).toMatchObject({ code: 'upload/timeout' });
});
