import { median } from 'd3-array';
import type { Instrument } from './instrument';
import type { NoticesStore } from './notices';
import type { RecordingStore } from './recording';

export const MIN_RECORDING_FPS = 9;
/** The median of this many intervals ignores single stalls, such as a shutter calibration. */
const INTERVAL_COUNT = 9;

/** Disables 4× for the rest of a video once the display rate falls below `MIN_RECORDING_FPS`. */
export function limitSuperResolution(
  instrument: Instrument,
  recording: RecordingStore,
  notices: NoticesStore,
): void {
  let intervalsMs: number[] = [];
  let previousTsMs = Infinity;
  let wasDowngraded = false;

  function isFrameRateTooLow(): boolean {
    return intervalsMs.length === INTERVAL_COUNT && (median(intervalsMs) ?? 0) > 1000 / MIN_RECORDING_FPS;
  }

  instrument.onDraw(({ tsMs }) => {
    if (tsMs > previousTsMs) intervalsMs = [...intervalsMs, tsMs - previousTsMs].slice(-INTERVAL_COUNT);
    previousTsMs = tsMs;
    const { x4Disabled, look } = instrument.getState();
    if (x4Disabled || recording.getState().running?.kind !== 'video' || !isFrameRateTooLow()) return;

    instrument.setX4Disabled(true);
    if (look.superResolution !== 'x4') return;
    wasDowngraded = true;
    instrument.setLook({ superResolution: 'off' });
    notices.showWarning(({ t }) => t('picture.superResolution.tooSlow', { fps: MIN_RECORDING_FPS }));
  });

  recording.subscribe(({ running }) => {
    if (running) return;
    instrument.setX4Disabled(false);
    if (wasDowngraded && instrument.getState().look.superResolution === 'off') {
      instrument.setLook({ superResolution: 'x4' });
    }
    wasDowngraded = false;
  });
}
