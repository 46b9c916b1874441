export type CameraErrorCode = 'camera/unsupported' | 'camera/start-failed';
