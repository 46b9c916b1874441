import type { Link } from '../Link';
import { negotiate } from './negotiate';
import type { Alternate, VideoFunction, VideoMode } from './parseDescriptors';

/** The smallest setting that fits the payload, or else the largest, and then each smaller one. */
function alternatesFor(video: VideoFunction, mode: VideoMode, payloadBytes: number): Alternate[] {
  const rising = video.alternates
    .filter(({ interfaceNumber }) => interfaceNumber === mode.interfaceNumber)
    .sort((a, b) => a.packetBytes - b.packetBytes);
  const fitting = payloadBytes > 0 ? rising.findIndex(({ packetBytes }) => packetBytes >= payloadBytes) : -1;
  return (fitting < 0 ? rising : rising.slice(0, fitting + 1)).reverse();
}

export async function startVideo(link: Link, video: VideoFunction, mode: VideoMode): Promise<void> {
  const { lifetime, log } = link;
  await link.claim(video.controlInterface, mode.interfaceNumber);
  await link.selectAlternate(mode.interfaceNumber, 0);
  const payloadBytes = await negotiate(link, video.uvcVersion, mode);
  log(`${mode.encoding} ${mode.width}x${mode.height} agreed, payload ${payloadBytes} bytes`);

  // JPEG cameras ask for far more bandwidth than they use, so a full bus can still carry them on less.
  const alternates = alternatesFor(video, mode, payloadBytes);
  const tries = mode.encoding === 'mjpeg' ? alternates : alternates.slice(0, 1);
  const maxFrameBytes = mode.width * mode.height * 2;
  for (const { alternate, endpoint, packetBytes } of tries) {
    try {
      await link.selectAlternate(mode.interfaceNumber, alternate);
      await link.startStream({ transfer: 'isochronous', endpoint, packetBytes, maxFrameBytes });
      log(`streaming on alternate ${alternate}, ${packetBytes} bytes a packet`);
      return;
    } catch (error) {
      lifetime.throwIfEnded();
      log(`alternate ${alternate} failed: ${error}`);
    }
  }
  throw new Error('No alternate setting could stream');
}
