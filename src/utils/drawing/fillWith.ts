import { Skia, type SkCanvas, type SkShader } from '@shopify/react-native-skia';
import type { Size } from '../thermal/Frame';

/** Fills from the origin to `size`, both in the shader's units, which `matrix` maps onto the canvas. */
export function fillWith(canvas: SkCanvas, shader: SkShader, size: Size, matrix: number[]): void {
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.save();
  canvas.concat(matrix);
  canvas.drawRect({ x: 0, y: 0, width: size.width, height: size.height }, paint);
  canvas.restore();
  paint.dispose();
}
