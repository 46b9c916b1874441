import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Size } from '../thermal/Frame';
import type { Borrow } from './disposing';

/** Four bytes a texel, filling their whole buffer. Called premultiplied, so that Skia leaves them alone. */
export function textureOf(bytes: Uint8Array, { width, height }: Size, borrow: Borrow): SkImage {
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  return borrow(Skia.Image.MakeImage(info, borrow(Skia.Data.fromBytes(bytes)), 4 * width));
}
