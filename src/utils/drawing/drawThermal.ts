import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';
import { OUT_OF_RANGE_STRIPES } from '../imaging/palettes';
import type { Scene } from '../imaging/Scene';
import type { Viewport } from '../imaging/viewport';
import type { RawImage } from '../thermal/Frame';
import { disposing, made, type Borrow } from './disposing';
import { fillWith } from './fillWith';
import { paletteShader } from './paletteShader';
import { CURVE_STEPS, THERMAL_SKSL } from './thermalSksl';

/** Along the picture's long edge. */
const STRIPES = 40;

let effect: SkRuntimeEffect | undefined;
let stripeColours: number[] | undefined;

/** A texel holds two pixels, so rows of odd length gain one. */
function evenRows({ raw, width, height }: RawImage): Uint16Array {
  if (width % 2 === 0) return raw;
  const padded = new Uint16Array((width + 1) * height);
  for (let y = 0; y < height; y++) padded.set(raw.subarray(y * width, (y + 1) * width), y * (width + 1));
  return padded;
}

/** Premultiplied and unfiltered, because only then does Skia leave the bytes alone. */
function rawPairsOf(image: RawImage, borrow: Borrow): SkShader {
  const width = Math.ceil(image.width / 2);
  const info = { width, height: image.height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const data = borrow(Skia.Data.fromBytes(new Uint8Array(evenRows(image).buffer)));
  const texture = borrow(Skia.Image.MakeImage(info, data, 4 * width));
  return borrow(
    texture.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None),
  );
}

/** In the order in which the shader declares them. */
function uniformsOf({ frame, span, thermometer }: Scene): number[] {
  const knots = Array.from({ length: CURVE_STEPS + 1 }, (_, step) =>
    thermometer.rawAt(span.minC + ((span.maxC - span.minC) * step) / CURVE_STEPS),
  );
  const starts = knots.slice(0, -1);
  const rawWidth = knots[CURVE_STEPS] - knots[0];
  stripeColours ??= [...OUT_OF_RANGE_STRIPES.below, ...OUT_OF_RANGE_STRIPES.above].flatMap((colour) =>
    Array.from(Skia.Color(colour)),
  );
  return [
    [knots[0], 1 / rawWidth],
    [thermometer.firstRaw, thermometer.lastRaw],
    starts.map((raw) => (raw - knots[0]) / rawWidth),
    starts.map((raw, step) => rawWidth / (knots[step + 1] - raw)),
    stripeColours,
    Math.max(frame.width, frame.height) / STRIPES,
    [frame.width - 1, frame.height - 1],
  ].flat();
}

/** The raw bytes go to the shader as they are: no JavaScript touches a pixel. */
export function drawThermal(canvas: SkCanvas, scene: Scene, viewport: Viewport): void {
  disposing((borrow) => {
    effect ??= made(Skia.RuntimeEffect.Make(THERMAL_SKSL));
    const children = [rawPairsOf(scene.frame, borrow), paletteShader(scene.look.palette)];
    const shader = borrow(effect.makeShaderWithChildren(uniformsOf(scene), children));
    fillWith(canvas, shader, scene.frame, viewport.matrix);
  });
}
