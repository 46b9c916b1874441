import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { heatColours } from './heatColours';

/** A thermal image of a hot cable joint, with a 3:4 aspect ratio. */
export function Thermogram({ x, y, width }: { x: number; y: number; width: number }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${width / 30})`} stroke="none">
      <Rect width={30} height={40} rx={1.5} fill={heatColours.cold} />
      <Path d="M12.5 0h5v40h-5z" fill={heatColours.cool} />
      <Ellipse cx={15} cy={13.5} rx={9} ry={11} fill={heatColours.cool} />
      <Rect x={13} y={1} width={4} height={32} rx={2} fill={heatColours.mild} />
      <Ellipse cx={15} cy={12} rx={6.4} ry={7.5} fill={heatColours.mild} />
      <Rect x={13.3} y={3} width={3.4} height={23} rx={1.7} fill={heatColours.warm} />
      <Circle cx={15} cy={11} r={4.4} fill={heatColours.hot} />
      <Circle cx={15} cy={11} r={3} fill={heatColours.hotter} />
      <Circle cx={15} cy={11} r={1.6} fill={heatColours.hottest} />
    </G>
  );
}
