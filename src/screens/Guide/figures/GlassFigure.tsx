import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { colours } from '../../../components/theme/tokens';
import { Arrow } from './parts/Arrow';
import { Callout } from './parts/Callout';
import { Camera } from './parts/Camera';
import { Drawing } from './parts/Drawing';
import { heatColours } from './parts/heatColours';

/** Glass blocks radiation from behind it and reflects the person in front. */
export function GlassFigure(): ReactNode {
  return (
    <Drawing>
      <Rect x={186} y={12} width={10} height={136} rx={2} fill={colours.raised} />
      <Path d="M189 30l4-6M189 38l4-6" strokeWidth={1} />
      <Path d="M270 56v48M283 56v48M296 56v48" stroke={heatColours.hot} strokeWidth={10} />
      <Arrow points={[254, 80, 214, 80]} colour="hot" width={5} />
      <Path d="M204 66v28" stroke={colours.danger} strokeWidth={3} />
      <Circle cx={44} cy={24} r={9} />
      <Path d="M26 58v-4a14 14 0 0 1 14-14h8a14 14 0 0 1 14 14v4" />
      <Arrow points={[74, 44, 184, 74, 76, 102]} colour="cold" />
      <Arrow points={[178, 122, 78, 122]} colour="hot" width={5} />
      <Camera x={62} y={114} />
      <Callout number={1} x={140} y={141} />
      <Callout number={2} x={140} y={42} />
      <Callout number={3} x={234} y={52} />
    </Drawing>
  );
}
