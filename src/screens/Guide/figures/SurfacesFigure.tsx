import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { colours } from '../../../components/theme/tokens';
import { useFormatter } from '../../../hooks/useFormatter';
import { Arrow } from './parts/Arrow';
import { Callout } from './parts/Callout';
import { Caption } from './parts/Caption';
import { Drawing } from './parts/Drawing';
import { heatColours } from './parts/heatColours';

/** Emitted and reflected radiation of a high-emissivity and a low-emissivity surface. */
export function SurfacesFigure(): ReactNode {
  const format = useFormatter();
  return (
    <Drawing>
      <Rect x={16} y={112} width={132} height={14} rx={3} fill={heatColours.warm} stroke="none" />
      <Arrow points={[24, 52, 52, 108, 80, 52]} colour="cold" width={1} />
      <Arrow points={[92, 104, 120, 48]} colour="hot" width={7} />
      <Callout number={1} x={130} y={24} />
      <Caption x={82} y={142}>{`ε ${format.number(0.95, 2)}`}</Caption>
      <Rect x={172} y={112} width={132} height={14} rx={3} fill={colours.outline} stroke="none" />
      <Path d="M190 123l6-8M198 123l6-8M274 123l6-8" stroke={colours.text} />
      <Arrow points={[184, 48, 212, 104, 240, 48]} colour="cold" width={7} />
      <Arrow points={[256, 108, 284, 52]} colour="hot" width={1} />
      <Callout number={2} x={250} y={24} />
      <Caption x={238} y={142}>{`ε ${format.number(0.1, 2)}`}</Caption>
    </Drawing>
  );
}
