export type CameraErrorCode =
  'camera/unsupported' | 'camera/start-failed' | 'camera/stream-stopped' | 'camera/settings-stuck';
