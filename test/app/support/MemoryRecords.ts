import { AppError } from '../../../src/utils/ports/AppError';
import type { Records } from '../../../src/utils/ports/Records';

/** Android's AsyncStorage cannot read a larger value. */
const MAX_VALUE_BYTES = 2e6;
/** AsyncStorage's default database size. The Android build raises it. */
const MAX_TOTAL_BYTES = 6e6;

/** An in-memory key-value store with AsyncStorage's size limits. */
export class MemoryRecords implements Records {
  valuesByKey = new Map();

  constructor(faults) {
    this.faults = faults;
  }

  async getAll(prefix) {
    return new Map([...this.valuesByKey].filter(([key]) => key.startsWith(prefix)));
  }

  async set(key, value) {
    this.faults.checkWrite();
    const totalBytes = Buffer.byteLength([...this.valuesByKey.values(), value].join(''));
    if (Buffer.byteLength(value) > MAX_VALUE_BYTES || totalBytes > MAX_TOTAL_BYTES) {
      throw new AppError('storage/full');
    }
    this.valuesByKey.set(key, value);
  }

  async remove(key) {
    this.faults.checkWrite();
    this.valuesByKey.delete(key);
  }
}
