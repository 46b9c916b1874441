import type { Files } from './Files';
import type { Network } from './Network';
import type { PdfViewer } from './PdfViewer';
import type { Phone } from './Phone';
import type { Printer } from './Printer';
import type { Records } from './Records';
import type { ReportService } from './ReportService';
import type { Sha256 } from './Sha256';
import type { Sharing } from './Sharing';
import type { ThermalDevice } from './ThermalDevice';
import type { VideoEncoder } from './VideoEncoder';

/** All external dependencies. An entry point constructs them and passes them to `App`. */
export interface Services {
  readonly device: ThermalDevice;
  readonly files: Files;
  readonly records: Records;
  readonly sharing: Sharing;
  readonly phone: Phone;
  readonly videoEncoder: VideoEncoder;
  readonly printer: Printer;
  readonly pdfViewer: PdfViewer;
  readonly network: Network;
  readonly sha256: Sha256;
  /** Null if the build has no report server URL. */
  readonly reportService: ReportService | null;
}
