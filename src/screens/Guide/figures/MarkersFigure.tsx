import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { colours } from '../../../components/theme/tokens';
import { Callout } from './parts/Callout';
import { Drawing } from './parts/Drawing';
import { heatColours } from './parts/heatColours';
import { Thermogram } from './parts/Thermogram';

/** The three markers and the colour bar. */
export function MarkersFigure(): ReactNode {
  return (
    <Drawing>
      <Thermogram x={106} y={8} width={108} />
      {Object.values(heatColours).map((colour, step) => (
        <Rect key={colour} x={202} y={120 - step * 16} width={7} height={16} fill={colour} stroke="none" />
      ))}
      <Rect x={202} y={24} width={7} height={112} strokeWidth={1} />
      <Path d="M160 69v7M160 84v7M149 80h7M164 80h7" stroke={colours.text} />
      <G stroke={colours.canvas} strokeWidth={1.5}>
        <Path d="M160 39l8 13h-16z" fill={colours.hot} />
        <Path d="M124 138l8-13h-16z" fill={colours.cold} />
      </G>
      <Callout number={1} x={66} y={47} toX={148} />
      <Callout number={2} x={66} y={80} toX={143} />
      <Callout number={3} x={66} y={130} toX={113} />
      <Callout number={4} x={254} y={80} toX={213} />
    </Drawing>
  );
}
