import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createStores } from '../../../src/store/createStores';
import { StandInReportServer } from '../../reports/StandInReportServer';
import { FakeCamera } from './FakeCamera';
import { FakePhone } from './FakePhone';
import { FaultInjector } from './FaultInjector';
import { MemoryFiles } from './MemoryFiles';
import { MemoryRecords } from './MemoryRecords';

// Tests advance intervals explicitly. Timeouts stay real, because tasks use them to yield.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask', 'Date'],
  });
});
afterEach(() => jest.useRealTimers());

export const flushPromises = () => setImmediate();

/** The state that survives an app restart. */
export function createEnvironment(FilesClass = MemoryFiles) {
  const faults = new FaultInjector();
  const clock = { nowMs: new Date(2027, 2, 4, 14, 5).getTime() };
  const server = new StandInReportServer(() => new Date(clock.nowMs));
  return { faults, clock, server, files: new FilesClass(faults), records: new MemoryRecords(faults) };
}

/** Stands in for an image: JSON that identifies the drawn scene. */
function serializeScene({ frame, look, measurement }, format) {
  const max = format.reading(measurement.frame.max.reading);
  return Buffer.from(JSON.stringify({ frameNo: frame.frameNo, palette: look.palette, max }));
}

/** Starts the real stores on fake services, with a connected camera and Live View open. */
export async function startApp({ environment = createEnvironment(), cameraInfo, ...serviceOverrides } = {}) {
  const { files, records, server, clock } = environment;
  const camera = new FakeCamera(cameraInfo);
  const sharedPaths = [];
  const openedPaths = [];
  const services = {
    device: camera,
    files,
    records,
    phone: new FakePhone(clock),
    sharing: { share: async (path) => sharedPaths.push(path) },
    pdfViewer: { open: async (path) => openedPaths.push(path) },
    printer: { print: async (html) => Buffer.from(html) },
    network: server,
    reportService: server,
    sha256: async (text) => createHash('sha256').update(text).digest('hex'),
    ...serviceOverrides,
  };
  const stores = await createStores(services, { jpeg: serializeScene, rgba: serializeScene });
  await flushPromises();
  const stopPreview = stores.live.startPreview();
  const { instrument } = stores.live;
  return {
    ...stores,
    ...environment,
    environment,
    camera,
    instrument,
    stopPreview,
    sharedPaths,
    openedPaths,
  };
}

/** Abandons `app` without any shutdown, like a killed process, and starts a new one on the same storage. */
export async function restartApp({ environment }, options = {}) {
  await flushPromises();
  environment.faults.clearFaults();
  return startApp({ environment, ...options });
}
