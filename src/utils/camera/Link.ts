import type { Usb, UsbConnection, UsbDevice } from '../ports/Usb';
import type { Lifetime } from './Lifetime';
import { formatUsbId } from './models';

/** An open device, as the protocol code sees it. Its lifetime stops the stream and closes it. */
export interface Link extends Omit<UsbConnection, 'claimInterface' | 'stopStream' | 'close'> {
  readonly lifetime: Lifetime;
  claim(controlInterface: number, streamingInterface: number): Promise<void>;
  /** Adds a line to the diagnostics. */
  log(line: string): void;
}

export async function openLink(
  usb: Usb,
  device: UsbDevice,
  lifetime: Lifetime,
  log: Link['log'],
): Promise<Link> {
  lifetime.throwIfEnded();
  const connection = await usb.open(device.name);
  await lifetime.defer(() => connection.close());

  /** Keeps a start sequence that was cut off from running on between the steps that stop the camera. */
  async function whileAlive<Result>(transfer: () => Promise<Result>): Promise<Result> {
    lifetime.throwIfEnded();
    const result = await transfer();
    lifetime.throwIfEnded();
    return result;
  }

  return {
    lifetime,
    descriptors: connection.descriptors,
    log: (line) => log(`${formatUsbId(device)} ${line}`),
    async claim(controlInterface, streamingInterface) {
      await whileAlive(() => connection.claimInterface(controlInterface));
      await whileAlive(() => connection.claimInterface(streamingInterface));
      await lifetime.defer(async () => {
        await connection.stopStream();
        await connection.selectAlternate(streamingInterface, 0);
      });
    },
    selectAlternate: (...request) => whileAlive(() => connection.selectAlternate(...request)),
    controlOut: (...request) => whileAlive(() => connection.controlOut(...request)),
    controlIn: (...request) => whileAlive(() => connection.controlIn(...request)),
    bulkIn: (...request) => whileAlive(() => connection.bulkIn(...request)),
    startStream: (request) => whileAlive(() => connection.startStream(request)),
    nextFrame: () => connection.nextFrame(),
    streamSummary: () => connection.streamSummary(),
  };
}
