import type { ReactNode } from 'react';
import { G, Path, Polyline } from 'react-native-svg';
import { colours, type Colour } from '../../../../components/theme/tokens';

interface Props {
  /** Alternating x and y coordinates, from tail to head. */
  points: readonly number[];
  colour?: Colour;
  width?: number;
}

export function Arrow({ points, colour = 'accent', width = 2 }: Props): ReactNode {
  const [fromX, fromY, x, y] = points.slice(-4);
  const degrees = (Math.atan2(y - fromY, x - fromX) * 180) / Math.PI;
  const headSize = 4 + width;
  return (
    <G stroke={colours[colour]} strokeWidth={width}>
      <Polyline points={points.join(' ')} />
      <Path
        d={`M${-headSize} ${-headSize}L0 0L${-headSize} ${headSize}`}
        transform={`translate(${x} ${y}) rotate(${degrees})`}
      />
    </G>
  );
}
