import { copyFileSync } from 'node:fs';
import { startPrintService } from '../print/startPrintService';
import { startReportServer } from '../server/startReportServer';

export interface Ports {
  readonly app: number;
  readonly reports: number;
  readonly print: number;
}

interface Backend {
  /** Environment variables with the service URLs for the dev entry point. */
  readonly env: Record<string, string>;
  close(): Promise<unknown>;
}

/** Copies CanvasKit into dev/public and starts the report server and the print service. */
export async function startBackend(ports: Ports, storeDirectory: string): Promise<Backend> {
  copyFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'dev/public/canvaskit.wasm');
  const services = [
    await startReportServer({ port: ports.reports, appPort: ports.app, folder: storeDirectory }),
    await startPrintService({ port: ports.print, appPort: ports.app }),
  ];
  return {
    env: {
      EXPO_PUBLIC_REPORT_SERVER_URL: `http://localhost:${ports.reports}`,
      EXPO_PUBLIC_PRINT_SERVICE_URL: `http://localhost:${ports.print}`,
    },
    close: () => Promise.all(services.map((service) => service.close())),
  };
}
