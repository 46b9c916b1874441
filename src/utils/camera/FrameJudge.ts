import type { FrameStatus } from '../thermal/Frame';
import { inspectFrame, type Content } from './inspectFrame';

/** Decides, frame by frame, whether one stream's values can be trusted as temperatures. */
export interface FrameJudge {
  /** Null for a frame that must be dropped. */
  statusOf(raw: Uint16Array): FrameStatus | null;
  /** No frame is live until `release`. A new judge starts out holding. */
  hold(): void;
  /**
   * `now`: nothing was changed. `afterSettling`: queued frames, and those on their way through the camera,
   * were made with the old setting. `afterShutter`: a change of gain has been seen to leave readings 5 K
   * low, so also wait until the camera has recalibrated.
   */
  release(when: 'now' | 'afterSettling' | 'afterShutter'): void;
}

// Waits are counted in frames, at 25 a second, so that a paused stream cannot use them up.
const SMOOTH_FRAMES = 5;
const SETTLING_FRAMES = 50;
const SHORTEST_SHUTTER_FRAMES = 5;
/** The shutter fires at least once a minute, whether or not it shows as repeated frames. */
const LONGEST_SHUTTER_INTERVAL_FRAMES = 1500;

export function createFrameJudge(): FrameJudge {
  let previous: Uint16Array | null = null;
  let held = true;
  let smoothToGo = SMOOTH_FRAMES;
  let settlingToGo = 0;
  let shutterToGo = 0;
  let repeats = 0;

  /** No time limit ends warm-up, as noise would then pass for heat. Once over, a busy scene stays live. */
  function followWarmUp(content: Content): void {
    if (content === 'fill' || content === 'blank' || (content === 'rough' && smoothToGo > 0)) {
      smoothToGo = SMOOTH_FRAMES;
    } else if (content === 'smooth' && smoothToGo > 0) {
      smoothToGo--;
    }
  }

  function followSettling(content: Content): void {
    if (content === 'repeat') repeats++;
    if (content !== 'smooth' && content !== 'rough') return;
    if (settlingToGo > 0) settlingToGo--;
    else if (shutterToGo > 0) shutterToGo = repeats >= SHORTEST_SHUTTER_FRAMES ? 0 : shutterToGo - 1;
    repeats = 0;
  }

  return {
    statusOf(raw) {
      const content = inspectFrame(raw, previous);
      if (content === 'misaligned') return null;
      previous = raw;
      followWarmUp(content);
      followSettling(content);
      if (held) return 'warmingUp';
      if (content === 'blank') return 'noData';
      if (smoothToGo > 0 || settlingToGo > 0 || shutterToGo > 0) return 'warmingUp';
      return content === 'repeat' ? 'calibrating' : 'live';
    },
    hold() {
      held = true;
    },
    release(when) {
      held = false;
      if (when !== 'now') settlingToGo = SETTLING_FRAMES;
      if (when === 'afterShutter') shutterToGo = LONGEST_SHUTTER_INTERVAL_FRAMES;
    },
  };
}
