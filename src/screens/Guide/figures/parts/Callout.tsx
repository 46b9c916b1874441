import type { ReactNode } from 'react';
import { Circle, Line } from 'react-native-svg';
import { colours } from '../../../../components/theme/tokens';
import { Caption } from './Caption';

interface Props {
  number: number;
  x: number;
  y: number;
  /** The end of a horizontal leader line. */
  toX?: number;
}

/** Links part of a figure to list item `number` below it. */
export function Callout({ number, x, y, toX = x }: Props): ReactNode {
  return (
    <>
      <Line x1={x} y1={y} x2={toX} y2={y} stroke={colours.text} strokeWidth={1} />
      <Circle cx={x} cy={y} r={11} fill={colours.raised} stroke={colours.outline} strokeWidth={1} />
      <Caption x={x} y={y}>
        {String(number)}
      </Caption>
    </>
  );
}
