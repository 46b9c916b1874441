/**
 * `fill`: the constant that a starting camera sends. `blank`: no readings at all. `misaligned`: bytes that
 * are not temperatures. `repeat`: the previous frame again, as while the shutter is closed. `rough`: grain as
 * coarse as an uncalibrated sensor's. `smooth`: anything else.
 */
export type Content = 'fill' | 'blank' | 'misaligned' | 'repeat' | 'rough' | 'smooth';

const FILL = 0x8000;
/** Picture rows are pairs of a grey level and this byte, which would read as 239 to 243 °C. */
const PICTURE_HIGH_BYTE = 0x80;
/** Half of all neighbours differ by less than 30 counts in real scenes, and by about 300 before calibration. */
const ROUGH_COUNTS = 80;
/** Even, so that a pair never spans two rows, and twice a prime, so that the pairs fall in all columns. */
const STRIDE = 2 * 97;

/** Judges a frame from some 250 pairs of neighbours, since a pass over all pixels is dear on a phone. */
export function inspectFrame(raw: Uint16Array, previous: Uint16Array | null): Content {
  const last = raw.length - 1;
  let pairs = 0;
  let fill = 0;
  let blank = 0;
  let rough = 0;
  let swapped = 0;
  let same = 0;
  for (let at = 0; at < last; at += STRIDE) {
    const left = raw[at];
    const right = raw[at + 1];
    const step = left > right ? left - right : right - left;
    pairs++;
    if (step >= ROUGH_COUNTS) {
      rough++;
      if ((step & 0xff) === 0) swapped++;
    } else if (left === FILL) fill++;
    else if (left === 0 || left === 0xffff) blank++;
    if (previous !== null && previous[at] === left && previous[at + 1] === right) same++;
  }

  if (fill * 2 > pairs) return 'fill';
  if (blank === pairs) return 'blank';
  // A slip by whole words brings picture into one end. A slip by a byte puts the noise in the high bytes.
  if (raw[0] >> 8 === PICTURE_HIGH_BYTE || raw[last] >> 8 === PICTURE_HIGH_BYTE) return 'misaligned';
  if (swapped * 8 > pairs) return 'misaligned';
  if (same === pairs) return 'repeat';
  return rough * 2 >= pairs - fill - blank ? 'rough' : 'smooth';
}
