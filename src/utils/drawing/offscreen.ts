import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import type { Size } from '../thermal/Frame';
import { disposing, made } from './disposing';

type Draw = (canvas: SkCanvas) => void;

/** Holds every picture that the app saves. */
const USUAL_EDGE = 1024;
const JPEG_QUALITY = 88;

/** Each surface takes a graphics context, and there are few, so all off-screen work shares one. */
let surface: SkSurface | null = null;

function surfaceFor({ width, height }: Size): SkSurface {
  const edge = Math.max(USUAL_EDGE, width, height);
  if (!surface || surface.width() < edge) {
    const larger = made(Skia.Surface.MakeOffscreen(edge, edge));
    surface?.dispose();
    surface = larger;
  }
  return surface;
}

function offscreen(size: Size, draw: Draw, read: (image: SkImage) => Uint8Array | null): Uint8Array {
  const target = surfaceFor(size);
  const canvas = target.getCanvas();
  const untouched = canvas.save();
  try {
    canvas.clear(Skia.Color('black'));
    draw(canvas);
  } finally {
    canvas.restoreToCount(untouched);
  }
  target.flush();
  const bounds = { x: 0, y: 0, width: size.width, height: size.height };
  return disposing((borrow) => made(read(borrow(target.makeImageSnapshot(bounds)))));
}

export function offscreenJpeg(size: Size, draw: Draw): Uint8Array {
  return offscreen(size, draw, (image) => image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY));
}

export function offscreenRgba({ width, height }: Size, draw: Draw): Uint8Array {
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  return offscreen(info, draw, (image) => image.readPixels(0, 0, info) as Uint8Array | null);
}
