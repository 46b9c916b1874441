import { AppError } from '../../../src/utils/ports/AppError';

/** Counts the writes of MemoryFiles and MemoryRecords, and fails the selected ones. */
export class FaultInjector {
  writeCount = 0;
  shouldFail = () => false;
  errorCode = 'storage/write-failed';

  /** `shouldFail` receives the index of each write, starting at 0 with the next one. */
  failWrites(shouldFail, errorCode = 'storage/write-failed') {
    this.writeCount = 0;
    this.shouldFail = shouldFail;
    this.errorCode = errorCode;
  }

  clearFaults() {
    this.failWrites(() => false);
  }

  /** If this write must fail, applies its partial effect and throws. */
  checkWrite(applyPartialEffect = () => {}) {
    if (!this.shouldFail(this.writeCount++)) return;
    applyPartialEffect();
    throw new AppError(this.errorCode);
  }
}
