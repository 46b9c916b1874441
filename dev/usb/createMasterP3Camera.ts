import { demand, hexOf, setupOf, textReply, type RawSource, type SimulatedDevice } from './SimulatedDevice';
import { wireFrame } from './wireFrame';

interface MasterP3Options {
  readonly model?: 'P3' | 'P1';
  /** Another app has left it in low gain. */
  readonly lowGain?: boolean;
}

const MODELS = {
  P3: { productId: 0x45a2, width: 256, height: 192 },
  P1: { productId: 0x45c2, width: 160, height: 120 },
};
const START = '012f81000000000000000000010000004930';
const HIGH_GAIN = '012f41000100000000000000000000004939';
const GAIN_LAG_FRAMES = 20;
const LOW_GAIN_ERROR = -34 * 64;
/** A timer may fire a little early by `performance.now()`. */
const TIMER_SLACK_MS = 5;

function betweenMarkers(pixels: Uint8Array, counter: number): Uint8Array {
  const bytes = new Uint8Array(pixels.length + 24);
  bytes.set([0x0c, 0x8c + (counter % 2), counter, counter >> 8]);
  bytes.set(pixels, 12);
  bytes.set([0x0c, 0x8e + (counter % 2), counter, counter >> 8], 12 + pixels.length);
  return bytes;
}

/** A Thermal Master P3 or P1. It streams only after the whole start sequence, waits included. */
export function createMasterP3Camera(
  nextRaw: RawSource,
  { model = 'P3', lowGain = false }: MasterP3Options = {},
): SimulatedDevice {
  const { productId, width, height } = MODELS[model];
  const replies: Record<string, Uint8Array | undefined> = {
    '0101810001000000000000001e0000004f90': textReply(model, 30),
    '0101810002000000000000000c0000001f63': textReply('00.00.02.17', 12),
    '01018100070000000000000040000000104c': textReply(`${model}SIMULATED001`, 64),
    [START]: Uint8Array.of(1),
  };
  let dueReads: { setup: string; bytes: Uint8Array }[] = [];
  let stage: 'idle' | 'started' | 'selected' | 'enabled' | 'streaming' = 'idle';
  let stageMs = 0;
  let counter = 0;
  let highGainFrom = lowGain ? Infinity : 0;

  function advance(from: typeof stage, to: typeof stage, afterMs: number): void {
    const waitedMs = performance.now() - stageMs + TIMER_SLACK_MS;
    demand(stage === from && waitedMs >= afterMs, `${to} ${Math.round(waitedMs)} ms after ${stage}`);
    stage = to;
    stageMs = performance.now();
  }

  function runCommand(command: string): void {
    const bytes = replies[command];
    demand(bytes !== undefined || command === HIGH_GAIN, `command ${command}`);
    dueReads = [{ setup: 'c1 22 0 0', bytes: Uint8Array.of(2) }];
    if (bytes) dueReads.push({ setup: 'c1 21 0 0', bytes }, { setup: 'c1 22 0 0', bytes: Uint8Array.of(3) });
    if (command === HIGH_GAIN) highGainFrom = Math.min(highGainFrom, counter + GAIN_LAG_FRAMES);
    if (command !== START) return;
    if (stage === 'idle') advance('idle', 'started', 0);
    else advance('enabled', 'streaming', 2000);
  }

  return {
    vendorId: 0x3474,
    productId,
    interfaceClasses: [0xff],
    descriptors: new Uint8Array(),
    selectAlternate(interfaceNumber, alternate) {
      demand(interfaceNumber === 1 && alternate <= 1, `interface ${interfaceNumber}, alternate ${alternate}`);
      if (alternate === 1) return advance('started', 'selected', 1000);
      stage = 'idle';
      dueReads = [];
    },
    controlOut(request, data) {
      const setup = setupOf(request);
      demand(dueReads.length === 0, `${setup} before the last command's status was read`);
      if (setup === '40 ee 0 1' && data.length === 0) return advance('selected', 'enabled', 0);
      demand(setup === '41 20 0 0', setup);
      runCommand(hexOf(data));
    },
    controlIn(request, length) {
      const due = dueReads.shift();
      const setup = setupOf(request);
      demand(due?.setup === setup && due.bytes.length === length, `${setup} for ${length} bytes`);
      return due.bytes;
    },
    checkStream({ transfer, endpoint, packetBytes }) {
      demand(transfer === 'bulk' && endpoint === 0x81 && packetBytes % 512 === 0, `${transfer} read`);
    },
    nextFrame() {
      if (stage !== 'streaming') return null;
      const scene = nextRaw(width, height);
      const raw = counter < highGainFrom ? scene.map((value) => value + LOW_GAIN_ERROR) : scene;
      return betweenMarkers(wireFrame(raw, width, 2), counter++);
    },
  };
}
