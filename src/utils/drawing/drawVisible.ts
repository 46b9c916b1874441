import { FilterMode, MipmapMode, TileMode } from '@shopify/react-native-skia';
import { compiled } from './compiled';
import { disposing } from './disposing';
import type { Drawing } from './Drawing';
import { fillWith } from './fillWith';
import { visibleImage } from './visibleImage';

/** The thermal window of picture-in-picture, as a share of each edge. */
const WINDOW = 0.6;

/** Coordinates are sensor pixels. */
const ALIGNED = `
uniform shader visible;
uniform float2 sensorSize;
uniform float2 visibleSize;
uniform float2 shift;
uniform float scale;
uniform float fit;

float2 toVisible(float2 at) {
  return (scale * (at - 0.5 * sensorSize) + shift) / fit + 0.5 * visibleSize;
}

float covered(float2 at) {
  float2 inside = step(abs(toVisible(at) / visibleSize - 0.5), float2(0.5));
  return inside.x * inside.y;
}`;

/** Each edge gets a light side and a dark side, so that it shows on any colour. Flat areas keep theirs. */
const FUSION = `
const float NOISE = 0.012;
const float GAIN = 6.0;
const float MOST_COVER = 0.65;

float brightness(float2 at) {
  return dot(float3(visible.eval(toVisible(at)).rgb), float3(0.299, 0.587, 0.114));
}

half4 main(float2 at) {
  float2 down = float2(max(sensorSize.x, sensorSize.y) / 400.0);
  float2 up = float2(down.x, -down.y);
  float around = brightness(at + down) + brightness(at - down) + brightness(at + up) + brightness(at - up);
  float detail = brightness(at) - 0.25 * around;
  float cover = covered(at) * clamp((abs(detail) - NOISE) * GAIN, 0.0, MOST_COVER);
  return half4(half3(step(0.0, detail) * cover), cover);
}`;

const PICTURE_IN_PICTURE = `
half4 main(float2 at) {
  float2 fromCentre = abs(at / sensorSize - 0.5);
  if (max(fromCentre.x, fromCentre.y) < ${WINDOW / 2}) return half4(0);
  return half4(visible.eval(toVisible(at)).rgb * covered(at), 1);
}`;

const EFFECT_SKSL = { fusion: ALIGNED + FUSION, pip: ALIGNED + PICTURE_IN_PICTURE };

/** Both effects are laid over a whole thermal picture, so a broken visible frame leaves that as it is. */
export function drawVisible({ canvas, scene: { frame, visible, look }, viewport }: Drawing): void {
  if (look.effect === 'thermal' || !visible) return;
  const decoded = visibleImage(visible, frame);
  if (!decoded) return;
  const { image, width, height, fit } = decoded;
  const { dx, dy, scale } = look.alignment;
  const effect = compiled(EFFECT_SKSL[look.effect]);
  const uniforms = [frame.width, frame.height, width, height, dx, dy, scale, fit];
  disposing((borrow) => {
    const pixels = image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
    );
    fillWith(
      canvas,
      borrow(effect.makeShaderWithChildren(uniforms, [borrow(pixels)])),
      frame,
      viewport.matrix,
    );
  });
}
