import { strToU8 } from 'fflate';
import type { JpegEncoder } from './VisibleLens';

export const encodeJpegOnCanvas: JpegEncoder = ({ width, height, data }) => {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas
    .getContext('2d', { willReadFrequently: true })
    ?.putImageData(new ImageData(data, width, height), 0, 0);
  return strToU8(atob(canvas.toDataURL('image/jpeg', 0.8).split(',')[1]), true);
};
