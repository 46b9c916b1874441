import type { Formatter } from '../i18n/Formatter';
import type { Size } from '../thermal/Frame';
import type { Scene } from './Scene';

/** Draws a scene off screen as Live View shows it, with markers, colour bar and unit. */
export interface PictureMaker {
  jpeg(scene: Scene, format: Formatter, size: Size): Uint8Array;
  /** Rows from the top, four bytes a pixel. */
  rgba(scene: Scene, format: Formatter, size: Size): Uint8Array;
}
