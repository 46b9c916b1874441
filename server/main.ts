import { createServer } from './createServer';
import { faultOf } from './faultOf';
import { readSettings } from './readSettings';
import { openS3Store } from './s3Store';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const store = await openS3Store(settings).catch((error: unknown) => {
    throw new Error(
      `The bucket did not open (${faultOf(error)}). Check that it exists, and the S3_ settings.`,
    );
  });

  const server = createServer({
    store,
    publicUrl: settings.PUBLIC_URL,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    trustedProxies: settings.TRUSTED_PROXIES,
    log: process.stdout,
  });
  await server.listen({ host: settings.HOST, port: settings.PORT });
  server.log.info({ listeningOnPort: settings.PORT });
  // Uploads under way are finished first.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}

main().catch((error: Error) => {
  console.error(`Kelvmark's report server cannot start.\n\n${error.message}\n\nSee docs/server.md.`);
  process.exitCode = 1;
});
