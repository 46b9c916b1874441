import type { Frame, VisibleFrame } from '../thermal/Frame';
import { measure, type Measurement, type Span } from '../thermal/measure';
import type { Setup } from '../thermal/Setup';
import { reuseOrCreateThermometer, type Thermometer } from '../thermal/Thermometer';
import type { Look } from './Look';
import { automaticSpan, easedSpan } from './span';

export interface SceneInput {
  readonly frame: Frame;
  readonly visible: VisibleFrame | null;
  readonly setup: Setup;
  readonly look: Look;
}

/** One frame with its numbers and colours, so that picture, markers and readouts cannot disagree. */
export interface Scene extends SceneInput {
  readonly thermometer: Thermometer;
  readonly measurement: Measurement;
  /** The temperatures at the two ends of the palette. */
  readonly span: Span;
}

/** Measures a frame. Given the scene before it, it reuses that thermometer and keeps the span steady. */
export function composeScene({ frame, visible, setup, look }: SceneInput, previous?: Scene | null): Scene {
  const thermometer = reuseOrCreateThermometer(frame.calibration, setup.conditions, previous?.thermometer);
  const measurement = measure(frame, thermometer, setup.regions);

  let span = look.lockedSpan ?? automaticSpan(measurement.bulk ?? frame.calibration);
  const continues =
    previous?.thermometer === thermometer &&
    previous.measurement.bulk &&
    previous.frame.status !== 'warmingUp';
  if (continues && !look.lockedSpan && !previous.look.lockedSpan) {
    span = easedSpan(previous.span, span, frame.tsMs - previous.frame.tsMs);
  }
  return { frame, visible, setup, look, thermometer, measurement, span };
}
