import { AppError } from '../../ports/AppError';
import { decodeFrame, wireSize } from '../decodeFrame';
import { formatUsbId } from '../models';
import { parseDescriptors } from '../uvc/parseDescriptors';
import { startVideo } from '../uvc/startVideo';
import { NO_IDENTITY, type Family } from './Family';

/**
 * A UVC camera whose double-height mode carries temperatures. This is all that the Thermal Master P2 gets:
 * its vendor commands are not known, so none is sent.
 */
export const startThermalVideo: Family = async (link, model) => {
  const { width, height } = wireSize(model);
  const video = parseDescriptors(link.descriptors);
  const mode = video?.modes.find((m) => m.encoding === 'yuy2' && m.width === width && m.height === height);
  if (!video || !mode) {
    // Ordinary webcams use these IDs too.
    link.log(
      `modes: ${video?.modes.map((m) => `${m.encoding} ${m.width}x${m.height}`).join(', ') ?? 'none'}`,
    );
    throw new AppError('camera/unsupported', { detail: formatUsbId(model) });
  }
  await startVideo(link, video, mode);
  return {
    decode: (bytes) => decodeFrame(model, bytes),
    settings: null,
    needsSettling: false,
    identify: async () => NO_IDENTITY,
  };
};
