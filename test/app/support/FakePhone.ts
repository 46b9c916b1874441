import { randomBytes, randomUUID } from 'node:crypto';
import { createNanoEvents } from 'nanoevents';

/** The parts of the Phone port that the stores use. */
export class FakePhone {
  emitter = createNanoEvents();
  systemLanguages = ['en'];
  wakeLockCount = 0;
  clipboardText = null;

  constructor(clock) {
    this.now = () => new Date(clock.nowMs);
  }

  setForeground(inForeground) {
    this.emitter.emit('foreground', inForeground);
  }

  keepAwake() {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  }

  async copyText(text) {
    this.clipboardText = text;
  }

  languages = () => this.systemLanguages;
  newId = () => randomUUID();
  randomBytes = (byteCount) => randomBytes(byteCount);
  onForegroundChange = (listener) => this.emitter.on('foreground', listener);
  vibrate = () => {};
}
