import { AppError } from '../ports/AppError';
import type { CameraSetting, SettingsChannel } from './families/Family';
import type { Link } from './Link';

interface SettingsWatcher {
  /** Settings found wrong since the camera last gave a live frame. It outlives a connection. */
  readonly suspects: Set<CameraSetting>;
  onWrong(): void;
  /** Called once, when the camera has had ample time and has not answered. It is still asked now and then. */
  onUnreadable(): Promise<void>;
}

/** Gain comes first, in case a switch of gain loads other values. */
const SETTINGS: readonly CameraSetting[] = ['gain', 'emissivity', 'transmittance'];
/** Three times what the command channel takes to wake after power-on. */
const PATIENCE_MS = 15_000;
const RETRY_MS = 500;
const SLOW_RETRY_MS = 5000;

/**
 * Another app may have left the camera correcting its own pixels, and ours would then be a second
 * correction. Resolves once all three settings read as neutral in one round. Rejects if one was seen wrong
 * and no such round follows.
 */
export async function neutraliseSettings(
  { lifetime, log }: Link,
  channel: SettingsChannel,
  { suspects, onWrong, onUnreadable }: SettingsWatcher,
): Promise<void> {
  const logged = new Set<string>();
  let deadline = performance.now() + PATIENCE_MS;
  let wasOverdue = false;

  async function check(setting: CameraSetting): Promise<boolean> {
    try {
      if (await channel.isNeutral(setting)) return true;
      if (!suspects.has(setting)) deadline = performance.now() + PATIENCE_MS;
      suspects.add(setting);
      onWrong();
      // A write can outlast its wait and still succeed, so only the next round's reading counts.
      await channel.makeNeutral(setting);
    } catch (error) {
      lifetime.throwIfEnded();
      const line = `${setting}: ${error}`;
      if (!logged.has(line)) log(line);
      logged.add(line);
    }
    return false;
  }

  for (;;) {
    const roundStart = performance.now();
    let allNeutral = true;
    for (const setting of SETTINGS) allNeutral = (await check(setting)) && allNeutral;
    if (allNeutral) return;

    // Only a round that began after the deadline gives up, however long the app was held up before it.
    const overdue = roundStart >= deadline;
    if (overdue && suspects.size > 0) throw new AppError('camera/settings-stuck');
    if (overdue && !wasOverdue) await onUnreadable();
    wasOverdue = overdue;
    await lifetime.wait(overdue ? SLOW_RETRY_MS : RETRY_MS);
  }
}
