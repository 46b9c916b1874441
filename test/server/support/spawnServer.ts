import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { freePorts } from './freePorts';

export interface RunningServer {
  readonly url: string;
  log(): string;
  stop(): Promise<unknown>;
}

/** Starts what `npm run server` starts, as a process of its own that sees only these settings. */
export async function spawnServer(settings: object): Promise<RunningServer & { pid?: number }> {
  const [port] = await freePorts(1);
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: {
      NODE_ENV: 'production',
      PORT: `${port}`,
      PUBLIC_URL: url,
      REQUESTS_PER_MINUTE: '10000',
      ...settings,
    },
  });
  const closed = once(child, 'close');
  let output = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => (output += text).includes('listeningOnPort') && resolve());
    }
    void closed.then(([code]) => reject(new Error(`Exit code ${code}: ${output}`)));
  });
  return { url, pid: child.pid, log: () => output, stop: () => (child.kill(), closed) };
}
