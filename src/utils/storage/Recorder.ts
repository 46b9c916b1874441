import type { Scene } from '../imaging/Scene';
import { measureSamples } from '../thermal/Curve';
import type { Frame, VisibleFrame } from '../thermal/Frame';
import type { CaptureWriter } from './CaptureWriter';

export type RecordingKind = 'video' | 'log';

export interface Recorder {
  addFrame(frame: Frame): void;
  addVisibleFrame(frame: VisibleFrame): void;
}

const VISIBLE_INTERVAL_MS = 180;

/**
 * Records from `firstScene` onwards. Samples the first live frame of each second. A video stores every frame;
 * a log stores only the sampled frames.
 */
export function createRecorder(kind: RecordingKind, firstScene: Scene, writer: CaptureWriter): Recorder {
  let sampledSecond = -1;
  let { visible } = firstScene;
  let nextVisibleTsMs = -Infinity;

  function addFrame(frame: Frame): void {
    const second = Math.floor((frame.tsMs - firstScene.frame.tsMs) / 1000);
    if (frame.status === 'live' && second > sampledSecond) {
      sampledSecond = second;
      writer.addSamples(measureSamples(frame, firstScene.thermometer, firstScene.setup.regions, second));
    } else if (kind === 'log') return;

    if (visible && visible.tsMs >= nextVisibleTsMs) {
      nextVisibleTsMs = visible.tsMs + VISIBLE_INTERVAL_MS;
      writer.addVisibleFrame(visible);
    }
    writer.addFrame(frame);
  }

  addFrame(firstScene.frame);
  return { addFrame, addVisibleFrame: (frame) => (visible = frame) };
}
