import type { Usb, UsbConnection, UsbDevice } from '../ports/Usb';
import type { Lifetime } from './Lifetime';
import { formatUsbId } from './models';

/** An open device, as the protocol code sees it. */
export interface Link {
  readonly connection: UsbConnection;
  readonly lifetime: Lifetime;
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
  return { connection, lifetime, log: (line) => log(`${formatUsbId(device)} ${line}`) };
}

/** Takes a camera's two interfaces, and stops its stream when the lifetime ends. */
export async function claimCamera(link: Link, control: number, streaming: number): Promise<void> {
  const { connection, lifetime } = link;
  await connection.claimInterface(control);
  await connection.claimInterface(streaming);
  await lifetime.defer(async () => {
    await connection.stopStream();
    await connection.selectAlternate(streaming, 0);
  });
}
