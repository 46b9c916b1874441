export const CALIBRATION = { scale: 64, minC: -20, maxC: 150 };
export const DEFAULTS = { emissivity: 0.95, distanceM: 1, reflectedTempC: 20, airTempC: 20, humidityPct: 50 };
/** With these, a reading is the apparent temperature. */
export const UNCORRECTED = { ...DEFAULTS, emissivity: 1, distanceM: 0 };

export const rawOf = (celsius) => Math.round((celsius + 273.15) * 64);

/** `fill` is a raw value, or gives one for each x and y. */
export function frameOf(fill, { width = 256, height = 192, ...rest } = {}) {
  const raw = new Uint16Array(width * height);
  if (typeof fill === 'number') raw.fill(fill);
  else raw.forEach((_, index) => (raw[index] = fill(index % width, Math.floor(index / width))));
  return { width, height, raw, calibration: CALIBRATION, status: 'live', frameNo: 0, tsMs: 0, ...rest };
}

export function regionOf(id, [x0, y0, x1 = x0, y1 = y0], rest = {}) {
  const type = { S: 'spot', L: 'line', B: 'box' }[id[0].toUpperCase()];
  return { id, type, from: { x: x0, y: y0 }, to: { x: x1, y: y1 }, name: '', emissivity: null, ...rest };
}
