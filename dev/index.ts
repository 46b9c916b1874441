import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { asyncStorageRecords } from '../src/utils/adapters/asyncStorageRecords';
import { expoNetwork } from '../src/utils/adapters/expoNetwork';
import { expoSha256 } from '../src/utils/adapters/expoSha256';
import { createHttpReportService } from '../src/utils/adapters/httpReportService';
import type { Services } from '../src/utils/ports/Services';
import { browserPhone } from './browser/browserPhone';
import { downloadSharing } from './browser/downloadSharing';
import { opfsFiles } from './browser/opfsFiles';
import { webCodecsEncoder } from './browser/webCodecsEncoder';
import { createStandInCamera } from './camera/createStandInCamera';
import { mountPanel } from './panel/mountPanel';
import { createBrowserPdfViewer } from './print/browserPdfViewer';
import { createBrowserPrinter } from './print/browserPrinter';

const camera = createStandInCamera();
mountPanel(camera);

const services: Services = {
  device: camera,
  files: opfsFiles,
  records: asyncStorageRecords,
  sharing: downloadSharing,
  phone: browserPhone,
  videoEncoder: webCodecsEncoder,
  printer: createBrowserPrinter(process.env.EXPO_PUBLIC_PRINT_SERVICE_URL ?? ''),
  pdfViewer: createBrowserPdfViewer(opfsFiles),
  network: expoNetwork,
  sha256: expoSha256,
  reportService: createHttpReportService(process.env.EXPO_PUBLIC_REPORT_SERVER_URL),
};

// Skia's modules read the CanvasKit global at import time, so import the app after it has loaded.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(async () => {
  const { createApp } = await import('../App');
  registerRootComponent(createApp(services));
});
