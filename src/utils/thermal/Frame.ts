/** What a camera's raw values mean: apparent °C = raw / scale − 273.15, trusted from minC to maxC. */
export interface Calibration {
  readonly scale: number;
  readonly minC: number;
  readonly maxC: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** A whole sensor pixel, counted from the sensor's top left whatever the screen shows. */
export interface Pixel {
  readonly x: number;
  readonly y: number;
}

export interface RawImage extends Size {
  /** Row-major. It fills its whole buffer and is never written to again, so it can be kept uncopied. */
  readonly raw: Uint16Array;
}

/** Only a `live` frame may be shown as numbers, sampled or photographed. */
export type FrameStatus = 'warmingUp' | 'calibrating' | 'noData' | 'live';

/** A frame carries its own calibration, so it reads the same whichever camera is attached later. */
export interface Frame extends RawImage {
  readonly calibration: Calibration;
  readonly status: FrameStatus;
  readonly frameNo: number;
  /** When the frame arrived, on a monotonic clock with an arbitrary origin. */
  readonly tsMs: number;
  readonly fpaTempC?: number;
}

/** A picture from the visible-light lens of a dual camera, on the same clock as its thermal frames. */
export interface VisibleFrame {
  readonly jpeg: Uint8Array;
  readonly tsMs: number;
}

export function centreOf({ width, height }: Size): Pixel {
  return { x: Math.floor(width / 2), y: Math.floor(height / 2) };
}
