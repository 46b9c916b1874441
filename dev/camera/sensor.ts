import type { Calibration, Size } from '../../src/utils/thermal/Frame';

/** It lies on its side: a scene is upright after a quarter turn clockwise. */
export const SENSOR: Size = { width: 256, height: 192 };
export const CALIBRATION: Calibration = { scale: 64, minC: -20, maxC: 150 };
export const FRAME_INTERVAL_MS = 40;
