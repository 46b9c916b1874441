import type { StreamRequest, UsbConnection, UsbFrame } from '../../src/utils/ports/Usb';
import { demand, ProtocolViolation, type SimulatedDevice } from './SimulatedDevice';

/** Stands in for the native module's connection: its claims, its reader and its queue. */
export interface SimulatedConnection extends UsbConnection {
  readonly isOpen: boolean;
  deliver(frame: UsbFrame): void;
  /** The device has been pulled out. The connection still has to be closed. */
  sever(): void;
}

const QUEUE_FRAMES = 8;

/** `owners` tells, for all connections to the device, who holds each interface. */
export function createSimulatedConnection(
  device: SimulatedDevice,
  owners: Map<number, SimulatedConnection>,
  violations: string[],
): SimulatedConnection {
  let isOpen = true;
  let isSevered = false;
  let stream: StreamRequest | null = null;
  let queue: UsbFrame[] = [];
  let wakeReader = (): void => {};

  async function transfer<Result>(act: () => Result): Promise<Result> {
    if (!isOpen || isSevered) throw new Error('The device is closed or gone');
    try {
      return act();
    } catch (error) {
      if (error instanceof ProtocolViolation) violations.push(error.message);
      throw error;
    }
  }

  const whenClaimed = <Result>(act: () => Result): Promise<Result> =>
    transfer(() => {
      demand(owners.get(0) === connection && owners.get(1) === connection, 'a transfer before claiming');
      return act();
    });

  function endStream(): void {
    stream = null;
    queue = [];
    wakeReader();
  }

  const connection: SimulatedConnection = {
    descriptors: device.descriptors,
    get isOpen() {
      return isOpen;
    },
    claimInterface: (number) =>
      transfer(() => {
        demand(!owners.get(number)?.isOpen, `interface ${number} claimed twice`);
        owners.set(number, connection);
      }),
    selectAlternate: (number, alternate) => whenClaimed(() => device.selectAlternate(number, alternate)),
    controlOut: (request, data) => whenClaimed(() => device.controlOut(request, data)),
    controlIn: (request, length) => whenClaimed(() => device.controlIn(request, length)),
    bulkIn: () => Promise.reject(new Error('The transfer timed out')),
    startStream: (request) =>
      whenClaimed(() => {
        device.checkStream(request);
        stream = request;
      }),
    async nextFrame() {
      while (stream) {
        const frame = queue.shift();
        if (frame) return frame;
        await new Promise<void>((resolve) => (wakeReader = resolve));
      }
      throw new Error('The stream has ended');
    },
    streamSummary: () => `simulated, ${queue.length} frames queued`,
    stopStream: async () => endStream(),
    async close() {
      isOpen = false;
      endStream();
    },
    deliver(frame) {
      if (!stream || frame.bytes.length > stream.maxFrameBytes) return;
      queue = [...queue, frame].slice(-QUEUE_FRAMES);
      wakeReader();
    },
    sever() {
      isSevered = true;
      endStream();
    },
  };
  return connection;
}
