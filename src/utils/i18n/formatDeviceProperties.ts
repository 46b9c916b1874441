import type { CaptureDevice } from '../formats/Capture';
import type { Formatter } from './Formatter';

/** Returns `[label, value]` pairs. */
export function formatDeviceProperties(
  device: CaptureDevice,
  { t, temperature }: Formatter,
): [string, string][] {
  const { minC, maxC } = device.calibration;
  return [
    [t('live.device.model'), device.model],
    [t('live.device.serial'), device.serial ?? t('live.device.notGiven')],
    [t('live.device.firmware'), device.firmware ?? t('live.device.notGiven')],
    [t('live.device.sensor'), `${device.sensorWidth} × ${device.sensorHeight}`],
    [t('live.device.range'), t('live.device.rangeValue', { min: temperature(minC), max: temperature(maxC) })],
    [t('live.device.check'), t(device.settingsVerified ? 'live.device.verified' : 'live.device.unverified')],
  ];
}
