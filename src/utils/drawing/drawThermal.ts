import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkShader,
} from '@shopify/react-native-skia';
import { OUT_OF_RANGE_STRIPES } from '../imaging/palettes';
import type { Scene } from '../imaging/Scene';
import type { Viewport } from '../imaging/viewport';
import type { RawImage } from '../thermal/Frame';
import { compiled } from './compiled';
import { disposing, type Borrow } from './disposing';
import { fillWith } from './fillWith';
import { lazily } from './lazily';
import { paletteShader } from './paletteShader';
import { textureOf } from './textureOf';
import { CURVE_STEPS, THERMAL_SKSL } from './thermalSksl';

/** Along the picture's long edge. */
const STRIPES = 40;
/** Twenty times the noise of these sensors. */
const CERTAIN_EDGE_K = 1;

const stripes = lazily((side: 'below' | 'above') =>
  OUT_OF_RANGE_STRIPES[side].flatMap((colour) => Array.from(Skia.Color(colour))),
);

/** A texel holds two pixels, so rows of odd length gain one. */
function evenRows({ raw, width, height }: RawImage): Uint16Array {
  if (width % 2 === 0) return raw;
  const padded = new Uint16Array((width + 1) * height);
  for (let y = 0; y < height; y++) padded.set(raw.subarray(y * width, (y + 1) * width), y * (width + 1));
  return padded;
}

function rawPairsOf(image: RawImage, borrow: Borrow): SkShader {
  const size = { width: Math.ceil(image.width / 2), height: image.height };
  const texture = textureOf(new Uint8Array(evenRows(image).buffer), size, borrow);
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
  return [
    [frame.width - 1, frame.height - 1],
    [thermometer.firstRaw, thermometer.lastRaw],
    [knots[0], 1 / rawWidth],
    starts.map((raw) => (raw - knots[0]) / rawWidth),
    starts.map((raw, step) => rawWidth / (knots[step + 1] - raw)),
    (CERTAIN_EDGE_K * frame.calibration.scale) / rawWidth,
    Math.max(frame.width, frame.height) / STRIPES,
    stripes('below'),
    stripes('above'),
  ].flat();
}

/** The raw bytes go to the shader as they are: no JavaScript touches a pixel. */
export function drawThermal(canvas: SkCanvas, scene: Scene, viewport: Viewport): void {
  disposing((borrow) => {
    const effect = compiled(THERMAL_SKSL[scene.look.superResolution]);
    const children = [rawPairsOf(scene.frame, borrow), paletteShader(scene.look.palette)];
    const shader = borrow(effect.makeShaderWithChildren(uniformsOf(scene), children));
    fillWith(canvas, shader, scene.frame, viewport.matrix);
  });
}
