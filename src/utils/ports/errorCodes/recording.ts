export type RecordingErrorCode = 'video/encode-failed';
