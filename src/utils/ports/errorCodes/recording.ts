export type RecordingErrorCode =
  'recording/not-live' | 'recording/no-space' | 'video/encode-failed' | 'video/play-failed';
