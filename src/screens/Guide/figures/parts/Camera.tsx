import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { colours } from '../../../../components/theme/tokens';

/** The lens is at (`x`, `y`). `rotation` is in degrees clockwise; 0 points right. */
export function Camera({ x, y, rotation = 0 }: { x: number; y: number; rotation?: number }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation})`} fill={colours.raised} stroke={colours.text}>
      <Path d="M-9-5L0-9V9L-9 5Z" />
      <Rect x={-35} y={-12} width={26} height={24} rx={5} />
    </G>
  );
}
