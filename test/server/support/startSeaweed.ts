import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import logins from '../../../dev/server/s3.json';
import { freePorts } from './freePorts';

const START_MS = 90_000;
const PARTS = ['s3', 'master', 'volume', 'filer'];

interface Seaweed {
  /** The server's settings for its empty bucket. */
  readonly settings: Record<string, string>;
  stop(): Promise<void>;
}

/** A real S3 server on loopback, over a temporary folder. */
export async function startSeaweed(weedPath: string): Promise<Seaweed> {
  const folder = await mkdtemp(join(tmpdir(), 'kelvmark-s3-'));
  const ports = await freePorts(2 * PARTS.length);
  const flags = [
    ...[`-dir=${folder}`, `-filer.localSocket=${folder}/f.sock`, `-s3.localSocket=${folder}/s.sock`],
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-master.peers=none'],
    ...['-master.volumeSizeLimitMB=64', '-volume.max=32', '-s3', '-s3.port.iceberg=0'],
    ...PARTS.flatMap((part, i) => [
      `-${part}.port=${ports[2 * i]}`,
      `-${part}.port.grpc=${ports[2 * i + 1]}`,
    ]),
    '-s3.config=dev/server/s3.json',
  ];
  const child = spawn(weedPath, [`-logdir=${folder}`, 'server', ...flags], { stdio: 'ignore' });
  const closed = once(child, 'close');
  async function stop(): Promise<void> {
    // It takes half a minute to stop on SIGTERM.
    child.kill('SIGKILL');
    await closed;
    await rm(folder, { recursive: true });
  }

  const { accessKey, secretKey } = logins.identities[0].credentials[0];
  const settings = {
    S3_ENDPOINT: `http://127.0.0.1:${ports[0]}`,
    S3_BUCKET: 'kelvmark',
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
  const s3 = new AwsClient({ accessKeyId: accessKey, secretAccessKey: secretKey, service: 's3', retries: 0 });
  const put = (path: string, body?: string): Promise<boolean> =>
    s3.fetch(`${settings.S3_ENDPOINT}/${settings.S3_BUCKET}${path}`, { method: 'PUT', body }).then(
      ({ ok }) => ok,
      () => false,
    );
  for (const deadline = Date.now() + START_MS; Date.now() < deadline && child.exitCode === null;) {
    await put('');
    // It answers some seconds before it can write to all of a new bucket's volumes.
    const written = await Promise.all(
      Array.from({ length: 20 }, (_, i) => put(`/${i}`, 'x'.repeat(500_000))),
    );
    if (written.every(Boolean)) return { settings, stop };
    await pause(250);
  }
  await stop();
  throw new Error('SeaweedFS did not start.');
}
