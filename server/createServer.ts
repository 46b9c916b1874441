import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyError, type FastifyInstance } from 'fastify';
import { faultOf } from './faultOf';
import { Refusal } from './Refusal';
import { reportRoutes, type RouteOptions } from './reportRoutes';

const IDLE_MS = 60_000;
/** Lets the largest report through at a quarter of a megabit a second. */
const LONGEST_REQUEST_MS = 30 * 60_000;

interface ServerOptions extends RouteOptions {
  /** For each caller's address, counted by each process on its own. */
  readonly requestsPerMinute: number;
  /** The proxies whose X-Forwarded-For is believed, as addresses or ranges with commas between. */
  readonly trustedProxies?: string;
  /** Takes one line of JSON for each request. */
  readonly log?: { write(line: string): void };
}

export function createServer({
  requestsPerMinute,
  trustedProxies,
  log,
  ...routes
}: ServerOptions): FastifyInstance {
  const app = Fastify({
    // Fastify's own request lines and errors hold the URL and the caller's address.
    logger: log && { stream: log, base: null, redact: { paths: ['msg', 'err'], remove: true } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    connectionTimeout: IDLE_MS,
    requestTimeout: LONGEST_REQUEST_MS,
  });

  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) });
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode = 500, code, message } = error;
    if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
    if (statusCode < 500) return reply.code(statusCode).send({ code, message });
    request.log.error({ fault: faultOf(error) });
    return reply
      .code(503)
      .send({ code: 'unavailable', message: 'Reports are unavailable. Try again later.' });
  });

  app
    .register(rateLimit, {
      max: requestsPerMinute,
      timeWindow: '1 minute',
      errorResponseBuilder: () => new Refusal('too-many'),
    })
    .after(() => {
      app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => Promise.reject(new Refusal('no-route')));
    });
  app.register(reportRoutes, routes);
  app.get('/health', { config: { rateLimit: false }, logLevel: 'warn' }, async () => ({ status: 'ok' }));
  return app;
}
