import { createNanoEvents } from 'nanoevents';
import type { ThermalDevice } from '../../../src/utils/ports/ThermalDevice';
import { CALIBRATION, frameOf } from '../../support/frames';

/** Reads 51.6 °C at the default conditions and 74.6 °C at emissivity 0.50. */
export const WARM_RAW = 20682;
/** Reads 103.7 °C at the default conditions. */
export const HOT_RAW = 23882;
/** Above the camera's range. */
export const SATURATED_RAW = 31562;

const DEFAULT_INFO = {
  id: 'fake:1',
  model: 'Fake camera',
  serial: 'F-1',
  firmware: '1.0',
  sensorWidth: 16,
  sensorHeight: 12,
  calibration: CALIBRATION,
  uprightRotation: 0,
  hasVisibleCamera: false,
  settingsVerified: true,
};

/** A camera that emits exactly the frames that a test specifies. */
export class FakeCamera implements ThermalDevice {
  emitter = createNanoEvents();
  frameNo = 0;
  tsMs = 5000;

  constructor(infoOverrides) {
    this.info = { ...DEFAULT_INFO, ...infoOverrides };
  }

  async connect() {
    this.emitter.emit('event', { type: 'connecting' });
    this.emitter.emit('event', { type: 'connected', info: this.info });
  }

  async disconnect() {}

  unplug() {
    this.emitter.emit('event', { type: 'detached' });
  }

  /** `raw` is one raw value, or a function of x and y. */
  emitFrames(frameCount, { raw = WARM_RAW, intervalMs = 40, status = 'live' } = {}) {
    const { sensorWidth: width, sensorHeight: height, calibration } = this.info;
    const frame = frameOf(raw, { width, height, calibration, status });
    for (let index = 0; index < frameCount; index++) {
      this.tsMs += intervalMs;
      this.frameNo += 1;
      this.emitter.emit('frame', { ...frame, tsMs: this.tsMs, frameNo: this.frameNo });
    }
  }

  emitVisibleFrame(jpeg) {
    this.emitter.emit('visibleFrame', { jpeg, tsMs: this.tsMs });
  }

  onEvent = (listener) => this.emitter.on('event', listener);
  onFrame = (listener) => this.emitter.on('frame', listener);
  onVisibleFrame = (listener) => this.emitter.on('visibleFrame', listener);
  diagnostics = () => this.info.model;
}
