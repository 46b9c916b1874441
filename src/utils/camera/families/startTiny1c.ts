import type { Link } from '../Link';
import { viewOf } from '../viewOf';
import type { CameraSetting, Family, Identity, SettingsChannel } from './Family';
import { readIdentity } from './readIdentity';
import { startThermalVideo } from './startThermalVideo';

/**
 * The only commands ever sent. The same channel erases the camera's flash and its factory calibration, so
 * add none that has not been tried on a camera.
 */
const OPCODES = { getFact: [0x05, 0x84], getParameter: [0x14, 0x85], setParameter: [0x14, 0xc5] };

const FACTS: Record<keyof Identity, { id: number; length: number }> = {
  model: { id: 6, length: 48 },
  serial: { id: 7, length: 16 },
  firmware: { id: 5, length: 50 },
};

/** Gain 1 is high. The other two are in 128ths. */
const PARAMETERS: Record<CameraSetting, { id: number; neutral: number }> = {
  emissivity: { id: 3, neutral: 128 },
  transmittance: { id: 4, neutral: 128 },
  gain: { id: 5, neutral: 1 },
};

const ADDRESS = { status: 0x0200, command: 0x1d00, longCommand: 0x9d00, data: 0x1d08, longData: 0x1d10 };
const STATUS = { failed: 0xfc, busy: 0x03 };
const POLL_MS = 10;
const BUSY_LIMIT_MS = 5000;

function write(link: Link, index: number, bytes: number[]): Promise<void> {
  const request = { requestType: 0x41, request: 0x45, value: 0x78, index };
  return link.controlOut(request, Uint8Array.from(bytes));
}

async function read(link: Link, index: number, length: number): Promise<Uint8Array> {
  const reply = await link.controlIn({ requestType: 0xc1, request: 0x44, value: 0x78, index }, length);
  if (reply.length !== length) throw new Error(`Got ${reply.length} of ${length} bytes`);
  return reply;
}

/** A failure stays in the status until the next good command, so it is read after a command, never before. */
async function completion(link: Link): Promise<void> {
  const deadline = performance.now() + BUSY_LIMIT_MS;
  for (;;) {
    const [status] = await read(link, ADDRESS.status, 1);
    if (status & STATUS.failed) throw new Error(`The command failed with status ${status}`);
    if (!(status & STATUS.busy)) return;
    if (performance.now() >= deadline) throw new Error('The camera stayed busy');
    await link.lifetime.wait(POLL_MS);
  }
}

async function askFact(link: Link, fact: keyof Identity): Promise<Uint8Array> {
  const { id, length } = FACTS[fact];
  await write(link, ADDRESS.command, [...OPCODES.getFact, id, 0, 0, 0, 0, length]);
  await completion(link);
  return read(link, ADDRESS.data, length);
}

function settingsChannel(link: Link): SettingsChannel {
  async function send(opcode: number[], id: number, value: number, replyLength: number): Promise<void> {
    await write(link, ADDRESS.longCommand, [...opcode, 0, id, 0, 0, 0, value]);
    await write(link, ADDRESS.data, [0, 0, 0, 0, 0, 0, 0, replyLength]);
    await completion(link);
  }
  return {
    async isNeutral(setting) {
      const { id, neutral } = PARAMETERS[setting];
      await send(OPCODES.getParameter, id, 0, 2);
      const value = viewOf(await read(link, ADDRESS.longData, 2)).getUint16(0);
      link.log(`${setting} is ${value}`);
      return value === neutral;
    },
    makeNeutral: (setting) =>
      send(OPCODES.setParameter, PARAMETERS[setting].id, PARAMETERS[setting].neutral, 0),
  };
}

/** InfiRay P2 Pro, Topdon TC001 and others built on InfiRay's Tiny1-C. Commands need a running stream. */
export const startTiny1c: Family = async (link, model) => ({
  ...(await startThermalVideo(link, model)),
  settings: settingsChannel(link),
  async identify() {
    const identity = await readIdentity(link, (fact) => askFact(link, fact));
    // A part number is the product's code, an underscore and a long number that tells the user nothing.
    return { ...identity, model: identity.model?.split('_')[0] || null };
  },
});
