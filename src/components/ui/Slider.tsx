import NativeSlider, { type SliderProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { colours, size } from '../theme/tokens';

type Props = Omit<SliderProps, 'ref'> & { label: string };

export function Slider({ label, style, ...rest }: Props): ReactNode {
  return (
    <NativeSlider
      accessibilityLabel={label}
      minimumTrackTintColor={colours.accent}
      maximumTrackTintColor={colours.outline}
      thumbTintColor={colours.accent}
      thumbSize={size.icon}
      style={[{ height: size.target, minHeight: size.target }, style]}
      {...rest}
    />
  );
}
