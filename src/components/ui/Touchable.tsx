import type { ReactNode } from 'react';
import { Keyboard, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with a default role and opacity feedback for the pressed and disabled states. */
export function Touchable({ style, disabled, role = 'button', ...rest }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      // Android does not blur a focused field on a press elsewhere, and fields commit on blur.
      onPressIn={() => Keyboard.dismiss()}
      style={({ pressed }) => [style, { opacity: disabled ? 0.4 : pressed ? 0.6 : 1 }]}
      {...rest}
    />
  );
}
