import type { VisibleFrame } from '../thermal/Frame';
import type { Link } from './Link';
import { parseDescriptors, type VideoMode } from './uvc/parseDescriptors';
import { startVideo } from './uvc/startVideo';

/** Finer than any thermal sensor, of the same shape, and light on the shared bus. */
const WANTED = { width: 640, height: 480 };

const distanceFromWanted = ({ width, height }: VideoMode): number =>
  Math.abs(width - WANTED.width) + Math.abs(height - WANTED.height);

/** Null unless the bytes run from a JPEG's start marker to its end marker. Cameras pad with zeros. */
function wholeJpeg(bytes: Uint8Array): Uint8Array | null {
  let end = bytes.length;
  while (bytes[end - 1] === 0) end--;
  const isWhole =
    bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[end - 2] === 0xff && bytes[end - 1] === 0xd9;
  return isWhole ? bytes.slice(0, end) : null;
}

/** Runs the visible-light half of a dual camera. It rejects when that stream fails or ends. */
export async function streamVisible(link: Link, onFrame: (frame: VisibleFrame) => void): Promise<never> {
  const video = parseDescriptors(link.descriptors);
  const mode = video?.modes
    .filter(({ encoding }) => encoding === 'mjpeg')
    .sort((a, b) => distanceFromWanted(a) - distanceFromWanted(b))[0];
  if (!video || !mode) throw new Error('It offers no MJPEG');
  await startVideo(link, video, mode);
  for (;;) {
    const { bytes, tsMs } = await link.nextFrame();
    link.lifetime.throwIfEnded();
    const jpeg = wholeJpeg(bytes);
    if (jpeg) onFrame({ jpeg, tsMs });
  }
}
