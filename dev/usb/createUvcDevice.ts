import { demand, hexOf, setupOf, type SimulatedDevice } from './SimulatedDevice';
import { FRAME_INTERVAL, uvcDescriptors, type UvcLayout } from './uvcDescriptors';

const PROBE_BYTES = { 0x0100: 26, 0x0110: 34, 0x0150: 48 };

/** Streams only after probe, read-back, commit and the choice of an alternate setting, in that order. */
export function createUvcDevice(
  layout: UvcLayout,
  frameFor: (frameIndex: number) => Uint8Array | null,
): SimulatedDevice {
  const probeBytes = PROBE_BYTES[layout.uvcVersion];
  let offer: Uint8Array | null = null;
  let frameIndex = 0;
  let selected = 0;

  function answerProbe(wish: Uint8Array): Uint8Array {
    const reply = wish.slice();
    const view = new DataView(reply.buffer);
    const size = layout.frames[wish[3] - 1];
    demand(wish.length === probeBytes && wish[2] === 1 && size !== undefined, `probe ${hexOf(wish)}`);
    demand(view.getUint32(4, true) === FRAME_INTERVAL, `interval in probe ${hexOf(wish)}`);
    view.setUint32(18, size.width * size.height * 2, true);
    view.setUint32(22, Math.max(...layout.packetBytes), true);
    return reply;
  }

  return {
    vendorId: layout.vendorId,
    productId: layout.productId,
    interfaceClasses: [14],
    descriptors: uvcDescriptors(layout),
    selectAlternate(interfaceNumber, alternate) {
      demand(interfaceNumber === 1 && alternate <= layout.packetBytes.length, `alternate ${alternate}`);
      demand(alternate === 0 || frameIndex > 0, 'streaming before commit');
      selected = alternate;
      if (alternate === 0) frameIndex = 0;
    },
    controlOut(request, data) {
      const setup = setupOf(request);
      demand(selected === 0, `${setup} while streaming`);
      if (setup === '21 1 100 1') {
        offer = answerProbe(data);
      } else {
        demand(setup === '21 1 200 1' && offer !== null && hexOf(data) === hexOf(offer), setup);
        frameIndex = data[3];
      }
    },
    controlIn(request, length) {
      const setup = setupOf(request);
      demand(setup === 'a1 81 100 1' && offer !== null && length === probeBytes, setup);
      return offer.slice();
    },
    checkStream({ transfer, endpoint, packetBytes }) {
      demand(transfer === 'isochronous' && endpoint === 0x81, `${transfer} read of endpoint ${endpoint}`);
      demand(packetBytes === layout.packetBytes[selected - 1], `${packetBytes} bytes on setting ${selected}`);
    },
    nextFrame: () => (selected > 0 ? frameFor(frameIndex) : null),
  };
}
