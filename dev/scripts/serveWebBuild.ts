import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { runExpo } from './runExpo';
import { startBackend } from './startBackend';

/** Fixed, because Metro inlines the service URLs and caches the result. They differ from the dev ports. */
const PORTS = { app: 18081, reports: 18787, print: 18788 };
const OUTPUT_DIRECTORY = resolve('dev/dist');

export const WEB_BUILD_URL = `http://localhost:${PORTS.app}`;

/** Exports a production build of the dev entry point and serves it. Returns a function that stops the servers. */
export async function serveWebBuild(): Promise<() => Promise<void>> {
  const backend = await startBackend(PORTS, 'build/uploaded-reports');
  await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, 'dev'], backend.env);
  const server = Fastify().register(fastifyStatic, { root: OUTPUT_DIRECTORY });
  await server.listen({ host: 'localhost', port: PORTS.app });
  return async () => {
    await server.close();
    await backend.close();
  };
}
