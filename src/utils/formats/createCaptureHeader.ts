import { format } from 'date-fns/format';
import type { Scene } from '../imaging/Scene';
import { HEADER_FORMAT, type CaptureDevice, type CaptureHeader, type CaptureKind } from './Capture';

/** Local time with its offset from UTC. */
export function formatTimestamp(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

/** Validates the header before any write, so every stored capture can be parsed again. */
export function createCaptureHeader(
  kind: CaptureKind,
  scene: Scene,
  device: CaptureDevice,
  date: Date,
): CaptureHeader {
  const { frame, setup, look, span } = scene;
  return HEADER_FORMAT.schema.parse({
    version: HEADER_FORMAT.version,
    kind,
    createdAt: formatTimestamp(date),
    device: {
      ...device,
      sensorWidth: frame.width,
      sensorHeight: frame.height,
      calibration: frame.calibration,
    },
    setup,
    look,
    span,
  });
}
