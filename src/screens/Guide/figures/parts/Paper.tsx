import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { colours } from '../../../../components/theme/tokens';
import { Thermogram } from './Thermogram';

/** A 56×80 report page: the summary page or an item page. */
export function Paper({ x, y, summary }: { x: number; y: number; summary?: boolean }): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`} stroke={colours.outline}>
      <Rect width={56} height={80} rx={3} fill={colours.text} stroke="none" />
      {summary ? (
        <>
          <Path d="M9 12h28" stroke={colours.canvas} strokeWidth={4} />
          <Path d="M8 23h22M8 30h16M8 43h40M8 50h40" />
        </>
      ) : (
        <>
          <Thermogram x={7} y={8} width={30} />
          <Path d="M42 11h6M42 18h6M42 25h6" />
        </>
      )}
      <Path d="M8 57h40M8 64h40M8 71h26" />
    </G>
  );
}
