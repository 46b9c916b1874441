import { createTiny1cSensor, type Tiny1cSettings } from './createTiny1cSensor';
import { createUvcDevice } from './createUvcDevice';
import { demand, hexOf, setupOf, textReply, type RawSource, type SimulatedDevice } from './SimulatedDevice';
import { wireFrame } from './wireFrame';

interface Tiny1cOptions {
  /** 3 s of fill, 6 s of uncalibrated frames, and no answer to commands for 4.5 s. */
  readonly coldStart?: boolean;
  /** What another app has left set. */
  readonly leftOver?: Partial<Tiny1cSettings>;
}

const FACTS: Record<string, Uint8Array | undefined> = {
  '0584060000000030': textReply('P2SIMULATED_0000000001', 48),
  '0584070000000010': textReply('P200SIMULATED001', 16),
  '0584050000000032': textReply('3.07.11.00', 50),
};
const PARAMETERS: Record<string, keyof Tiny1cSettings> = { 3: 'emissivity', 4: 'transmittance', 5: 'gain' };
const CHANNEL_WAKES_MS = 4500;
const COMMAND_MS = 15;
const FRAMES = [192, 384].map((height) => ({ width: 256, height }));

/** An InfiRay P2 Pro or Topdon TC001. */
export function createTiny1cCamera(
  nextRaw: RawSource,
  { coldStart = false, leftOver }: Tiny1cOptions = {},
): SimulatedDevice & { readonly settings: Tiny1cSettings } {
  const settings = { emissivity: 128, transmittance: 128, gain: 1, ...leftOver };
  const sensor = createTiny1cSensor(nextRaw, settings, coldStart);
  const wakesAtMs = performance.now() + (coldStart ? CHANNEL_WAKES_MS : 0);
  let header = '';
  let reply: { setup: string; bytes: Uint8Array } | null = null;
  let busyUntilMs = 0;

  const video = createUvcDevice(
    {
      vendorId: 0x0bda,
      productId: 0x5830,
      uvcVersion: 0x0100,
      encoding: 'yuy2',
      frames: FRAMES,
      packetBytes: [128, 512, 1024, 1536, 2048, 2688, 3072],
    },
    (frameIndex) => {
      const raw = sensor();
      return raw && wireFrame(raw, 256, 0).subarray(0, 512 * FRAMES[frameIndex - 1].height);
    },
  );

  function runParameterCommand(command: string): void {
    const get = /^1485000([345])0{23}2$/.exec(command);
    const set = /^14c5000([345])0000(.{4})0{16}$/.exec(command);
    demand(get !== null || set !== null, `command ${command}`);
    if (get) reply = { setup: 'c1 44 78 1d10', bytes: Uint8Array.of(0, settings[PARAMETERS[get[1]]]) };
    if (set) settings[PARAMETERS[set[1]]] = parseInt(set[2], 16);
  }

  function requireAwake(): void {
    if (performance.now() < wakesAtMs) throw new Error('The transfer timed out');
  }

  return {
    ...video,
    settings,
    controlOut(request, data) {
      if (request.requestType !== 0x41) return video.controlOut(request, data);
      requireAwake();
      const setup = setupOf(request);
      const firstHalf = header;
      header = '';
      reply = null;
      busyUntilMs = performance.now() + COMMAND_MS;
      if (setup === '41 45 78 9d00') {
        header = hexOf(data);
        demand(/^14[8c]5/.test(header), `command ${header}`);
      } else if (setup === '41 45 78 1d08') {
        runParameterCommand(firstHalf + hexOf(data));
      } else {
        const bytes = FACTS[hexOf(data)];
        demand(setup === '41 45 78 1d00' && bytes !== undefined, `${setup} with ${hexOf(data)}`);
        reply = { setup: 'c1 44 78 1d08', bytes };
      }
    },
    controlIn(request, length) {
      if (request.requestType !== 0xc1) return video.controlIn(request, length);
      requireAwake();
      const setup = setupOf(request);
      const isBusy = performance.now() < busyUntilMs;
      if (setup === 'c1 44 78 200' && length === 1) return Uint8Array.of(isBusy ? 1 : 0);
      demand(
        !isBusy && reply?.setup === setup && reply.bytes.length === length,
        `${setup} for ${length} bytes`,
      );
      return reply.bytes;
    },
  };
}
