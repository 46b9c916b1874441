import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colours, typography, type Colour } from '../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  colour?: Colour;
  centred?: boolean;
}

export function Text({ variant = 'body', colour, centred, style, ...rest }: Props): ReactNode {
  const color = colours[colour ?? (variant === 'label' ? 'muted' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={1.5}
      style={[typography[variant], { color }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
