import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colours } from '../theme/tokens';

/** Points up for `max` and down for `min`, so the meaning does not depend on colour alone. */
export function Triangle({ end }: { end: 'min' | 'max' }): ReactNode {
  return (
    <Svg width={10} height={10} viewBox="0 0 10 10">
      {end === 'max' ? (
        <Path d="M5 1 10 9H0z" fill={colours.hot} />
      ) : (
        <Path d="M5 9 10 1H0z" fill={colours.cold} />
      )}
    </Svg>
  );
}
