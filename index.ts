import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { asyncStorageRecords } from './src/utils/adapters/asyncStorageRecords';
import { createAndroidUsb } from './src/utils/adapters/createAndroidUsb';
import { expoFiles } from './src/utils/adapters/expoFiles';
import { expoNetwork } from './src/utils/adapters/expoNetwork';
import { createExpoPdfViewer } from './src/utils/adapters/expoPdfViewer';
import { expoPhone } from './src/utils/adapters/expoPhone';
import { expoPrinter } from './src/utils/adapters/expoPrinter';
import { expoSha256 } from './src/utils/adapters/expoSha256';
import { expoSharing } from './src/utils/adapters/expoSharing';
import { createHttpReportService } from './src/utils/adapters/httpReportService';
import { mediaCodecEncoder } from './src/utils/adapters/mediaCodecEncoder';
import { createUsbThermalDevice } from './src/utils/camera/createUsbThermalDevice';
import type { Services } from './src/utils/ports/Services';

const services: Services = {
  device: createUsbThermalDevice(createAndroidUsb()),
  files: expoFiles,
  records: asyncStorageRecords,
  sharing: expoSharing,
  phone: expoPhone,
  videoEncoder: mediaCodecEncoder,
  printer: expoPrinter,
  pdfViewer: createExpoPdfViewer(expoFiles),
  network: expoNetwork,
  sha256: expoSha256,
  reportService: createHttpReportService(process.env.EXPO_PUBLIC_REPORT_SERVER_URL),
};

registerRootComponent(createApp(services));
