export type StorageErrorCode = 'storage/full' | 'storage/write-failed' | 'storage/read-failed';
