import type { Size } from '../thermal/Frame';

export interface VideoEncoding {
  /** `rgba` is row-major RGBA8888. `elapsedMs` ascends from 0. Await each call before the next. */
  addFrame(rgba: Uint8Array, elapsedMs: number): Promise<void>;
  /** Finalizes the file and releases the encoder. */
  finish(): Promise<void>;
  /** Releases the encoder in any state. Never rejects. */
  cancel(): Promise<void>;
}

/** Writes H.264 MP4 files, one at a time. */
export interface VideoEncoder {
  /** `path` is a `Files` path in an existing directory. Both dimensions of `size` must be even. */
  start(path: string, size: Size): Promise<VideoEncoding>;
}
