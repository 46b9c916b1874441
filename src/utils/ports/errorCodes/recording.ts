export type RecordingErrorCode =
  | 'recording/not-live'
  | 'recording/export-too-large'
  | 'recording/no-space'
  | 'video/encode-failed'
  | 'video/play-failed';
