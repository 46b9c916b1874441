import type { Link } from '../Link';
import type { Identity } from './Family';

/** Text ends at the first NUL. Anything but printable ASCII is unwritten memory, not a name. */
function textOf(reply: Uint8Array): string | null {
  const [text] = String.fromCharCode(...reply).split('\0');
  return /^[ -~]+$/.test(text.trim()) ? text.trim() : null;
}

/** A camera that keeps a fact to itself still measures. */
export async function readIdentity(
  { lifetime, log }: Link,
  ask: (fact: keyof Identity) => Promise<Uint8Array>,
): Promise<Identity> {
  async function read(fact: keyof Identity): Promise<string | null> {
    try {
      return textOf(await ask(fact));
    } catch (error) {
      lifetime.throwIfEnded();
      log(`no ${fact}: ${error}`);
      return null;
    }
  }
  return { model: await read('model'), serial: await read('serial'), firmware: await read('firmware') };
}
