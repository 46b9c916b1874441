import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colours } from '../../../components/theme/tokens';
import { useFormatter } from '../../../hooks/useFormatter';
import { SHINY_PIPE } from '../../../utils/guide/shinyPipe';
import { Caption } from './parts/Caption';
import { Drawing } from './parts/Drawing';
import { heatColours } from './parts/heatColours';

/** A hot, shiny pipe as the camera shows it: only the tape looks hot. */
export function PipeFigure(): ReactNode {
  const format = useFormatter();
  return (
    <Drawing>
      <G stroke="none">
        <Rect y={72} width={320} height={52} fill={heatColours.cold} />
        <Rect y={80} width={320} height={6} fill={heatColours.cool} />
        <Rect x={20} y={66} width={22} height={64} rx={3} fill={heatColours.cool} />
        <Rect x={182} y={70} width={80} height={56} rx={3} fill={heatColours.hotter} />
      </G>
      <Path d="M198 71l8 54M238 71l8 54" stroke={heatColours.hot} strokeWidth={1} />
      <Path d="M104 48v44M222 48v22" stroke={colours.text} strokeWidth={1} />
      <Path d="M222 70v22" stroke={colours.canvas} strokeWidth={1} />
      <Circle cx={104} cy={98} r={6} stroke={colours.text} />
      <Circle cx={222} cy={98} r={6} stroke={colours.canvas} />
      <Caption x={104} y={34} colour="warn">
        {format.temperature(SHINY_PIPE.shownC)}
      </Caption>
      <Caption x={222} y={34}>
        {format.temperature(SHINY_PIPE.trueC)}
      </Caption>
    </Drawing>
  );
}
