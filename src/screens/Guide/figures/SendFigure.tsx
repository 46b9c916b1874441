import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { colours } from '../../../components/theme/tokens';
import { Arrow } from './parts/Arrow';
import { Callout } from './parts/Callout';
import { Drawing } from './parts/Drawing';
import { Paper } from './parts/Paper';

/** The two ways to send a report: as a file or as a link. */
export function SendFigure(): ReactNode {
  return (
    <Drawing>
      <Paper x={40} y={40} />
      <Arrow points={[112, 68, 182, 46]} />
      <Arrow points={[112, 92, 182, 114]} />
      <Rect x={200} y={24} width={56} height={40} rx={5} />
      <Path d="M202 28l26 20 26-20" />
      <Path d="M212 136a15 15 0 0 1-2-30 20 20 0 0 1 38 2 14 14 0 0 1-2 28z" />
      <Path d="M225 112h-4a6 6 0 0 0 0 12h4M233 112h4a6 6 0 0 1 0 12h-4M223 118h12" stroke={colours.text} />
      <Callout number={1} x={284} y={44} />
      <Callout number={2} x={284} y={116} />
    </Drawing>
  );
}
