import type { CameraErrorCode } from './errorCodes/camera';
import type { RecordingErrorCode } from './errorCodes/recording';
import type { ReportErrorCode } from './errorCodes/reports';
import type { StorageErrorCode } from './errorCodes/storage';

export type ErrorCode =
  CameraErrorCode | StorageErrorCode | RecordingErrorCode | ReportErrorCode | 'app/unexpected';

/** Adapters throw these, stores keep them as state, and only the UI turns them into words. */
export class AppError extends Error {
  readonly code: ErrorCode;
  /** Fills `{{detail}}` in the code's message, such as a USB ID. It is never translated. */
  readonly detail: string;

  constructor(code: ErrorCode, { cause, detail = '' }: { cause?: unknown; detail?: string } = {}) {
    super(detail ? `${code}: ${detail}` : code, { cause });
    this.name = 'AppError';
    this.code = code;
    this.detail = detail;
  }
}

/** Keeps an AppError as it is, and files anything else under `code`. */
export function asAppError(cause: unknown, code: ErrorCode = 'app/unexpected'): AppError {
  return cause instanceof AppError ? cause : new AppError(code, { cause });
}
