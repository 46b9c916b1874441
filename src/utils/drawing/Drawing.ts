import type { SkCanvas } from '@shopify/react-native-skia';
import type { Formatter } from '../i18n/Formatter';
import type { PlateLayout } from '../imaging/PlateLayout';
import type { Scene } from '../imaging/Scene';
import type { Viewport } from '../imaging/viewport';
import type { Size } from '../thermal/Frame';
import type { Pen } from './Pen';

/** One picture while it is being drawn. Lengths are in dp. */
export interface Drawing {
  readonly canvas: SkCanvas;
  readonly pen: Pen;
  readonly scene: Scene;
  readonly format: Formatter;
  readonly view: Size;
  readonly viewport: Viewport;
  readonly layout: PlateLayout;
  readonly selectedId: string | null;
}
