/** One writer's handle on the end of a file. Appends land in the order they were called. */
export interface Appender {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private folder. Paths are relative and use `/`; missing folders are made on writing. Failures
 * are `storage/…` errors.
 */
export interface Files {
  read(path: string): Promise<Uint8Array>;
  /** Gives fewer bytes where the file ends first. Offsets may lie past 4 GiB. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Replaces the file. A crash can leave it torn. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  openAppender(path: string): Promise<Appender>;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** The names in a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
  /** Moves a file, replacing what is at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** An address that an image or video view can load. */
  uri(path: string): Promise<string>;
}
