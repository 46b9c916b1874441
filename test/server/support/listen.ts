import { createServer } from '../../../server/createServer';
import { freePorts } from './freePorts';
import type { RunningServer } from './spawnServer';

/** The server inside the test's own process, where it can be given any store and clock. */
export async function listen(options): Promise<RunningServer> {
  const [port] = await freePorts(1);
  const url = `http://127.0.0.1:${port}`;
  let output = '';
  const log = { write: (line) => (output += line) };
  const server = createServer({ publicUrl: url, requestsPerMinute: 10_000, log, ...options });
  await server.listen({ host: '127.0.0.1', port });
  return { url, log: () => output, stop: () => server.close() };
}
