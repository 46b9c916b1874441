import type { SuperResolution } from '../imaging/Look';

/** The span is cut into this many equal steps of corrected temperature. */
export const CURVE_STEPS = 16;

/** Coordinates are sensor pixels. A share is a raw value's place in the span, from 0 to 1. */
const RAW_TO_COLOUR = `
// Two little-endian 16-bit pixels in each texel.
uniform shader rawPairs;
uniform shader palette;
uniform float2 lastPixel;
// The first and last raw values that have a temperature.
uniform float2 range;
// The raw value at the cold end of the span, and one over the span's raw width.
uniform float2 span;
// The share at which each step of the curve starts, and one over its width.
uniform float4 stepStarts[${CURVE_STEPS / 4}];
uniform float4 stepGains[${CURVE_STEPS / 4}];
// Neighbours this far apart in share are an edge for certain, not noise.
uniform float edgeContrast;
uniform float stripeWidth;
uniform float4 stripesBelow[2];
uniform float4 stripesAbove[2];

float rawAt(float x, float y) {
  float2 pixel = clamp(float2(x, y), float2(0), lastPixel);
  float texel = floor(pixel.x * 0.5);
  float4 pair = float4(rawPairs.eval(float2(texel, pixel.y) + 0.5));
  float2 bytes = floor(mix(pair.xy, pair.zw, pixel.x - 2.0 * texel) * 255.0 + 0.5);
  return bytes.x + 256.0 * bytes.y;
}

// Clamping first keeps something far outside the span from spilling over its neighbours.
float4 shares(float4 raws) {
  return saturate((raws - span.x) * span.y);
}

// A cell is the four pixels round a point: top left, top right, bottom left, bottom right.
float bilinear(float4 cell, float2 along) {
  float2 row = mix(cell.xy, cell.zw, along.y);
  return mix(row.x, row.y, along.x);
}

half4 colourOf(float share, float4 rawCell, float2 along, float2 at) {
  float nearest = bilinear(rawCell, step(0.5, along));
  float stripe = step(0.5, fract((at.x + at.y) / stripeWidth));
  if (nearest < range.x) return half4(mix(stripesBelow[0], stripesBelow[1], stripe));
  if (nearest > range.y) return half4(mix(stripesAbove[0], stripesAbove[1], stripe));

  float4 steps = float4(0);
  for (int i = 0; i < ${CURVE_STEPS / 4}; i++) steps += saturate((share - stepStarts[i]) * stepGains[i]);
  return palette.eval(float2(dot(steps, float4(1)) / ${CURVE_STEPS}.0, 0.5));
}`;

const BILINEAR = `
half4 main(float2 at) {
  float2 p = floor(at - 0.5);
  float2 along = at - 0.5 - p;
  float4 cell = float4(rawAt(p.x, p.y), rawAt(p.x + 1, p.y), rawAt(p.x, p.y + 1), rawAt(p.x + 1, p.y + 1));
  return colourOf(bilinear(shares(cell), along), cell, along, at);
}`;

/**
 * Bicubic on a grid `factor` times finer than the sensor's, then pulled towards the lowest or highest of the
 * 3×3 pixels round it. Where those differ by no more than noise, it stays bilinear.
 */
function steepenedBicubic(factor: number, steepening: number): string {
  return `
const float CUBIC_A = -0.65;
const float RINGING_CUT = 0.35;

float4 rawRow(float x, float y) {
  return float4(rawAt(x - 1, y), rawAt(x, y), rawAt(x + 1, y), rawAt(x + 2, y));
}

float4 cubicWeights(float t) {
  float2 d = float2(t, 1.0 - t);
  float2 inner = ((CUBIC_A + 2.0) * d - (CUBIC_A + 3.0)) * d * d + 1.0;
  float2 outer = CUBIC_A * d * d.yx * d.yx;
  return float4(outer.x, inner, outer.y);
}

// From four rows of four, the highest of the 3×3 round each pixel of the cell in their middle.
float4 highest(float4 a, float4 b, float4 c, float4 d) {
  float4 upper = max(a, max(b, c));
  float4 lower = max(d, max(b, c));
  return max(float4(upper.xy, lower.xy), max(float4(upper.yz, lower.yz), float4(upper.zw, lower.zw)));
}

half4 main(float2 at) {
  float2 onGrid = (floor(at * ${factor}) + 0.5) / ${factor};
  float2 p = floor(onGrid - 0.5);
  float2 along = onGrid - 0.5 - p;
  float4 upper = rawRow(p.x, p.y);
  float4 lower = rawRow(p.x, p.y + 1);
  float4 a = shares(rawRow(p.x, p.y - 1));
  float4 b = shares(upper);
  float4 c = shares(lower);
  float4 d = shares(rawRow(p.x, p.y + 2));

  float cubic = dot(float4x4(a, b, c, d) * cubicWeights(along.y), cubicWeights(along.x));
  float low = -bilinear(highest(-a, -b, -c, -d), along);
  float contrast = max(bilinear(highest(a, b, c, d), along) - low, 1e-6);
  float rise = (cubic - low) / contrast;
  float within = saturate(rise);
  rise += ${steepening} * (smoothstep(0.0, 1.0, within) - within) + RINGING_CUT * (within - rise);

  float plain = bilinear(float4(b.yz, c.yz), along);
  float share = mix(plain, low + rise * contrast, smoothstep(0.0, edgeContrast, contrast));
  return colourOf(share, float4(upper.yz, lower.yz), along, at);
}`;
}

export const THERMAL_SKSL: Record<SuperResolution, string> = {
  off: RAW_TO_COLOUR + BILINEAR,
  x2: RAW_TO_COLOUR + steepenedBicubic(2, 0.45),
  x4: RAW_TO_COLOUR + steepenedBicubic(4, 0.65),
};
