import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { colours } from '../../../components/theme/tokens';
import { Camera } from './parts/Camera';
import { Drawing } from './parts/Drawing';
import { heatColours } from './parts/heatColours';

/** Compares a close, perpendicular view with a distant, oblique one. */
export function AimFigure(): ReactNode {
  return (
    <Drawing>
      <G fill={colours.raised} stroke="none">
        <Path d="M62 92L128 52V112Z" />
        <Path d="M250 112L296 8V100Z" />
      </G>
      <Path d="M129 14v132M297 8v138" />
      <Path d="M160 14v132" stroke={colours.raised} />
      <G fill={heatColours.hot} stroke="none">
        <Rect x={122} y={64} width={7} height={36} rx={2} />
        <Rect x={290} y={36} width={7} height={14} rx={2} />
      </G>
      <Camera x={62} y={92} rotation={-9} />
      <Camera x={250} y={112} rotation={-48} />
      <Path d="M22 30l7 7 13-15" stroke={colours.accent} strokeWidth={3} />
      <Path d="M184 22l15 15M199 22l-15 15" stroke={colours.danger} strokeWidth={3} />
    </Drawing>
  );
}
