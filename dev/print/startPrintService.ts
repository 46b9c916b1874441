import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { appOrigins } from '../appOrigins';
import { printPdf } from './printPdf';

/** Several times the HTML of a report with 50 pictures. */
const MOST_HTML_BYTES = 64 * 1024 * 1024;

interface Options {
  readonly port: number;
  readonly appPort: number;
}

/** Answers `POST /pdf` with its HTML as a PDF. It starts without Chromium too, and then says so on printing. */
export async function startPrintService({ port, appPort }: Options): Promise<FastifyInstance> {
  const origins = appOrigins(appPort);
  const service = Fastify({ bodyLimit: MOST_HTML_BYTES });
  // CORS alone would only hide the answer from another site, after printing what it sent.
  service.addHook('onRequest', async ({ headers }, reply) => {
    if (origins.includes(headers.origin ?? '')) return;
    return reply.code(403).send({ message: 'Only the dev app may print here.' });
  });
  service.register(cors, { origin: origins });
  service.post<{ Body: string }>(
    '/pdf',
    { schema: { body: { type: 'string' } } },
    async ({ body }, reply) => {
      const pdf = await printPdf(body);
      return reply.type('application/pdf').send(pdf);
    },
  );
  await service.listen({ host: 'localhost', port });
  return service;
}
