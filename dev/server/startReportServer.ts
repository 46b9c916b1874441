import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { createServer } from '../../server/createServer';
import { appOrigins } from '../appOrigins';
import { openFolderStore } from './folderStore';

interface Options {
  readonly port: number;
  readonly appPort: number;
  readonly folder: string;
}

/** The real server on loopback, over a folder. Only a browser needs CORS, so it is added here. */
export async function startReportServer({ port, appPort, folder }: Options): Promise<FastifyInstance> {
  const server = createServer({
    store: await openFolderStore(folder),
    publicUrl: `http://localhost:${port}`,
    // Every browser test calls from the same address.
    requestsPerMinute: 600,
  });
  server.register(cors, { origin: appOrigins(appPort), methods: ['GET', 'PUT', 'POST', 'DELETE'] });
  await server.listen({ host: 'localhost', port });
  return server;
}
