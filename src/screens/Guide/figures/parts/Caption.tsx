import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';
import { colours, fonts, type Colour } from '../../../../components/theme/tokens';

interface Props {
  /** The centre of the text. */
  x: number;
  y: number;
  children: string;
  colour?: Colour;
}

export function Caption({ x, y, children, colour = 'text' }: Props): ReactNode {
  return (
    <Text
      x={x}
      y={y + 5}
      textAnchor="middle"
      fontFamily={fonts.semiBold}
      fontSize={14}
      fill={colours[colour]}
      stroke="none"
    >
      {children}
    </Text>
  );
}
