import { AppError } from '../ports/AppError';

/** expo-file-system and AsyncStorage report a full disk only in the error message. */
const DISK_FULL_PATTERN = /ENOSPC|EDQUOT|No space left|disk is full|SQLITE_FULL|QuotaExceeded/i;

/** Runs `operation` and maps any failure to a `storage/*` AppError. */
export async function runStorageOperation<Result>(
  kind: 'read' | 'write',
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new AppError(DISK_FULL_PATTERN.test(String(cause)) ? 'storage/full' : `storage/${kind}-failed`, {
      cause,
    });
  }
}
