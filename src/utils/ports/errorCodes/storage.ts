export type StorageErrorCode =
  | 'storage/full'
  | 'storage/write-failed'
  | 'storage/read-failed'
  | 'capture/not-live'
  | 'capture/empty'
  | 'capture/damaged'
  | 'capture/newer'
  | 'capture/missing'
  | 'share/failed'
  | 'share/too-large';
