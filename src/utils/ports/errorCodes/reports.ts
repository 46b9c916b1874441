export type ReportErrorCode =
  | 'report/print-failed'
  | 'report/capture-unreadable'
  | 'report/empty'
  | 'report/no-viewer'
  | 'upload/no-server'
  | 'upload/offline'
  | 'upload/unreachable'
  | 'upload/timeout'
  | 'upload/refused'
  | 'upload/too-large'
  | 'upload/busy'
  | 'upload/missing';
