export type ReportErrorCode = 'upload/offline';
