import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { colours } from '../../../components/theme/tokens';
import { Arrow } from './parts/Arrow';
import { Camera } from './parts/Camera';
import { Drawing } from './parts/Drawing';
import { heatColours } from './parts/heatColours';

/** Crumpled foil in front of the target, scattering the room's heat into the camera. */
export function FoilFigure(): ReactNode {
  return (
    <Drawing>
      <Rect x={268} y={24} width={32} height={112} rx={4} fill={heatColours.warm} stroke="none" />
      <Path
        d="M232 46l14-5 15 5-3 22 4 20-3 28-14 4-14-6 3-20-5-24z"
        fill={colours.muted}
        stroke={colours.text}
      />
      <Path
        d="M232 46l14 14 15-14M246 60l-17 10 19 10 10-12-12-8M248 80l-14 14 13 9 15-15-14-8-1 23-2 17"
        stroke={colours.outline}
        strokeWidth={1}
      />
      <Arrow points={[150, 18, 218, 54]} colour="cold" />
      <Arrow points={[150, 142, 218, 106]} colour="cold" />
      <Arrow points={[216, 80, 76, 80]} colour="cold" width={5} />
      <Camera x={60} y={80} />
    </Drawing>
  );
}
