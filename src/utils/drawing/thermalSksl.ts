/** The span is cut into this many equal steps of corrected temperature. */
export const CURVE_STEPS = 16;

/** Raw values to colours. Coordinates are sensor pixels. */
export const THERMAL_SKSL = `
// Two little-endian 16-bit pixels in each texel.
uniform shader rawPairs;
uniform shader palette;
// The raw value at the cold end of the span, and one over its width.
uniform float2 span;
// The first and last raw values that have a temperature.
uniform float2 range;
// Where each step of the curve starts, as a share of the raw span, and one over its width.
uniform float4 stepStarts[${CURVE_STEPS / 4}];
uniform float4 stepGains[${CURVE_STEPS / 4}];
uniform float4 stripesBelow[2];
uniform float4 stripesAbove[2];
uniform float stripeWidth;

float2 rawPair(float texel, float row) {
  float4 bytes = floor(float4(rawPairs.eval(float2(texel, row) + 0.5)) * 255.0 + 0.5);
  return bytes.xz + 256.0 * bytes.yw;
}

uniform float2 lastPixel;

float rawAt(float2 pixel) {
  pixel = clamp(pixel, float2(0), lastPixel);
  float texel = floor(pixel.x * 0.5);
  float2 pair = rawPair(texel, pixel.y);
  return mix(pair.x, pair.y, pixel.x - 2.0 * texel);
}

// Clamping first keeps something far outside the span from spilling over its neighbours.
float4 shares(float4 raws) {
  return saturate((raws - span.x) * span.y);
}

float corrected(float share) {
  float steps = 0.0;
  for (int i = 0; i < ${CURVE_STEPS / 4}; i++) {
    steps += dot(saturate((share - stepStarts[i]) * stepGains[i]), float4(1));
  }
  return steps / ${CURVE_STEPS}.0;
}

half4 main(float2 at) {
  float2 corner = floor(at - 0.5);
  float2 along = at - 0.5 - corner;
  float4 raws = float4(
    rawAt(corner), rawAt(corner + float2(1, 0)), rawAt(corner + float2(0, 1)), rawAt(corner + 1.0));

  float2 nearestRow = along.y < 0.5 ? raws.xy : raws.zw;
  float nearest = along.x < 0.5 ? nearestRow.x : nearestRow.y;
  float stripe = step(0.5, fract((at.x + at.y) / stripeWidth));
  if (nearest < range.x) return half4(mix(stripesBelow[0], stripesBelow[1], stripe));
  if (nearest > range.y) return half4(mix(stripesAbove[0], stripesAbove[1], stripe));

  float4 near = shares(raws);
  float2 row = mix(near.xy, near.zw, along.y);
  return palette.eval(float2(corrected(mix(row.x, row.y, along.x)), 0.5));
}`;
