import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colours } from '../../../components/theme/tokens';
import { Arrow } from './parts/Arrow';
import { Callout } from './parts/Callout';
import { Drawing } from './parts/Drawing';
import { Thermogram } from './parts/Thermogram';

function Phone({ x, gap = 0 }: { x: number; gap?: number }): ReactNode {
  return (
    <G transform={`translate(${x} 12)`}>
      <Rect x={24} y={99 + gap} width={12} height={10} rx={2} />
      <Rect width={60} height={106} rx={9} fill={colours.canvas} />
      <Rect x={12} y={106 + gap} width={36} height={18} rx={5} fill={colours.raised} stroke={colours.text} />
      <Circle cx={30} cy={115 + gap} r={4} stroke={colours.text} />
    </G>
  );
}

/** Three steps: plugging in, the permission dialog and the live image. */
export function PlugFigure(): ReactNode {
  return (
    <Drawing>
      <Phone x={40} gap={14} />
      <Arrow points={[102, 148, 102, 128]} />
      <Callout number={1} x={23} y={24} />
      <Phone x={142} />
      <Rect x={148} y={42} width={48} height={46} rx={5} fill={colours.raised} stroke="none" />
      <Path d="M155 52h34M155 60h22" />
      <Path d="M176 76h10" stroke={colours.accent} strokeWidth={10} />
      <Callout number={2} x={125} y={24} />
      <Phone x={244} />
      <Path d="M265 24h18" stroke={colours.text} strokeWidth={4} />
      <Thermogram x={250} y={32} width={48} />
      <Circle cx={274} cy={106} r={5} />
      <Callout number={3} x={227} y={24} />
    </Drawing>
  );
}
