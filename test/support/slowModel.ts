/** The measurement rules written a second time, plainly and slowly. It shares no code with src/. */
const { abs, exp, expm1, floor, max, min, sqrt } = Math;
const [H, C, K] = [6.62607015e-34, 299792458, 1.380649e-23];

/** Simpson's rule over 8–14 µm. */
export function slowRadiance(celsius) {
  const [steps, from, step] = [24, 8e-6, 6e-6 / 24];
  let sum = 0;
  for (let i = 0; i <= steps; i++) {
    const metres = from + i * step;
    const weight = i === 0 || i === steps ? 1 : 2 + 2 * (i % 2);
    sum += (weight * 2 * H * C * C) / metres ** 5 / expm1((H * C) / (metres * K * (celsius + 273.15)));
  }
  return (sum * step) / 3;
}

/** °C, or 'below' or 'above'. */
export function slowReading(raw, { scale, minC, maxC }, conditions) {
  const { emissivity, distanceM, reflectedTempC, airTempC: t, humidityPct } = conditions;
  const apparent = raw / scale - 273.15;
  if (apparent < minC) return 'below';
  if (apparent > maxC) return 'above';
  const w = (humidityPct / 100) * exp(1.5587 + t * (0.06939 + t * (-2.7816e-4 + t * 6.8455e-7)));
  const tau =
    1.9 * exp(-sqrt(distanceM) * (0.006569 - 0.002276 * sqrt(w))) -
    0.9 * exp(-sqrt(distanceM) * (0.01262 - 0.00667 * sqrt(w)));
  const others = tau * (1 - emissivity) * slowRadiance(reflectedTempC) + (1 - tau) * slowRadiance(t);
  const wanted = (slowRadiance(apparent) - others) / (tau * emissivity);

  let [low, high] = [-60, 1000];
  if (wanted < slowRadiance(low)) return 'below';
  if (wanted > slowRadiance(high)) return 'above';
  while (high - low > 1e-5) {
    const middle = (low + high) / 2;
    if (slowRadiance(middle) < wanted) low = middle;
    else high = middle;
  }
  return low;
}

/** In row order. */
export function slowPixels({ type, from, to }, { width, height }) {
  const [a, b] = [from, to].sort((p, q) => p.x - q.x || p.y - q.y);
  const n = max(abs(b.x - a.x), abs(b.y - a.y));
  const along = (start, end, k) => start + (n === 0 ? 0 : floor((2 * k * (end - start) + n) / (2 * n)));
  const onLine = ({ x, y }) =>
    Array.from({ length: n + 1 }).some((_, k) => along(a.x, b.x, k) === x && along(a.y, b.y, k) === y);
  const inBox = ({ x, y }) => x >= a.x && x <= b.x && y >= min(a.y, b.y) && y <= max(a.y, b.y);
  const all = Array.from({ length: width * height }, (_, i) => ({ x: i % width, y: floor(i / width) }));
  return all.filter(type === 'line' ? onLine : inBox);
}

export function slowStatistics(frame, region, conditions) {
  const own = { ...conditions, emissivity: region.emissivity ?? conditions.emissivity };
  const pixels = slowPixels(region, frame).map(({ x, y }) => {
    const raw = frame.raw[y * frame.width + x];
    return { x, y, raw, value: slowReading(raw, frame.calibration, own) };
  });
  const values = pixels.map(({ value }) => value).filter((value) => typeof value === 'number');
  const mean = (list) => list.reduce((sum, value) => sum + value, 0) / list.length;
  const avg = values.length === pixels.length ? mean(values) : null;
  return {
    min: pixels.reduce((best, pixel) => (pixel.raw < best.raw ? pixel : best)),
    max: pixels.reduce((best, pixel) => (pixel.raw > best.raw ? pixel : best)),
    avg,
    stdDev: avg === null ? null : sqrt(mean(values.map((value) => (value - avg) ** 2))),
    pixels: pixels.length,
    outOfRange: pixels.length - values.length,
  };
}
