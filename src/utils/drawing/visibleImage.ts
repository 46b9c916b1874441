import { FilterMode, MipmapMode, Skia, TileMode, type SkImage } from '@shopify/react-native-skia';
import type { RgbaImage } from '../imaging/alignment/Plane';
import type { Size, VisibleFrame } from '../thermal/Frame';
import { disposing } from './disposing';
import { fillWith } from './fillWith';
import { offscreenRgba } from './offscreen';

interface VisibleImage extends Size {
  readonly image: SkImage;
  /** Thermal pixels to one of its own before any alignment, when it just covers the thermal frame. */
  readonly fit: number;
}

/** Several thermal frames in a row share one visible frame. */
let last: { jpeg: Uint8Array; image: SkImage | null } | null = null;

/** Null when the bytes are no picture. The image lives until another frame is asked for. */
export function visibleImage({ jpeg }: VisibleFrame, sensor: Size): VisibleImage | null {
  if (last?.jpeg !== jpeg) {
    // A copy, because on the phone Skia reads a view's whole buffer.
    const bytes = new Uint8Array(jpeg);
    const image = disposing((borrow) => Skia.Image.MakeImageFromEncoded(borrow(Skia.Data.fromBytes(bytes))));
    last?.image?.dispose();
    last = { jpeg, image };
  }
  const { image } = last;
  if (!image) return null;
  const [width, height] = [image.width(), image.height()];
  return { image, width, height, fit: Math.max(sensor.width / width, sensor.height / height) };
}

/** The whole visible frame with pixels the size of the sensor's, as the aligner takes it. */
export function visiblePixels(visible: VisibleFrame, sensor: Size): RgbaImage | null {
  const decoded = visibleImage(visible, sensor);
  if (!decoded) return null;
  const { image, width, height, fit } = decoded;
  const size = { width: Math.round(width * fit), height: Math.round(height * fit) };
  const shrinking = [size.width / width, 0, 0, 0, size.height / height, 0, 0, 0, 1];
  const rgba = disposing((borrow) => {
    const pixels = borrow(
      image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.Linear),
    );
    return offscreenRgba(size, (canvas) => fillWith(canvas, pixels, decoded, shrinking));
  });
  return { ...size, rgba };
}
