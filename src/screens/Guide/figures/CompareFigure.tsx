import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { colours } from '../../../components/theme/tokens';
import { useFormatter } from '../../../hooks/useFormatter';
import { Caption } from './parts/Caption';
import { Drawing } from './parts/Drawing';
import { heatColours } from './parts/heatColours';

const FUSES = [
  { id: 'B1', x: 64, maxC: 38.2, body: heatColours.cool, core: heatColours.mild },
  { id: 'B2', x: 160, maxC: 39.1, body: heatColours.cool, core: heatColours.mild },
  { id: 'B3', x: 256, maxC: 61.7, body: heatColours.hot, core: heatColours.hottest },
];

/** Three fuses under the same load, each in a box, one of them hot. */
export function CompareFigure(): ReactNode {
  const format = useFormatter();
  return (
    <Drawing>
      <Rect width={320} height={124} fill={heatColours.cold} stroke="none" />
      {FUSES.map(({ id, x, maxC, body, core }, index) => (
        <G key={id} transform={`translate(${x} 0)`} stroke="none">
          <Rect x={-4} width={8} height={124} fill={body} />
          <Rect x={-17} y={28} width={34} height={68} rx={6} fill={body} />
          <Rect x={-8} y={44} width={16} height={36} rx={8} fill={core} />
          <Rect x={-26} y={20} width={52} height={84} stroke={colours.text} />
          <Rect x={-40} y={10} width={28} height={20} rx={4} fill={colours.canvas} />
          <Caption x={-26} y={20}>
            {id}
          </Caption>
          <Caption x={0} y={142}>
            {index === 0 ? format.temperature(maxC) : `ΔT ${format.delta(maxC - FUSES[0].maxC)}`}
          </Caption>
        </G>
      ))}
    </Drawing>
  );
}
