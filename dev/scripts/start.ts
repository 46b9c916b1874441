import { runExpo } from './runExpo';
import { startBackend } from './startBackend';

const PORTS = { app: 8081, reports: 8787, print: 8788 };

async function startDevApp(): Promise<void> {
  const backend = await startBackend(PORTS, 'dev/.data/reports');
  console.log(`Kelvmark: open http://localhost:${PORTS.app} in Chromium. The first load takes about 30 s.`);
  await runExpo(['start', 'dev', '--web', '--localhost', '--port', String(PORTS.app)], backend.env);
  await backend.close();
}

// Exit normally on a signal, so that runExpo's `exit` handler stops its child process.
process.once('SIGINT', () => process.exit());
process.once('SIGTERM', () => process.exit());

startDevApp().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
