import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { layout } from '../theme/layout';
import { colours, radius, size, space, typography } from '../theme/tokens';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  /** Controls to the left and right of the input. */
  before?: ReactNode;
  after?: ReactNode;
}

export function TextField({ label, error, before, after, style, onBlur, ...input }: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  const borderColor = colours[error ? 'danger' : focused ? 'accent' : 'outline'];
  return (
    <View style={layout.stack}>
      <Text variant="label">{label}</Text>
      <View style={layout.row}>
        {before}
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.muted}
          cursorColor={colours.accent}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { borderColor }, style]}
          {...input}
        />
        {after}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" colour="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colours.text,
    backgroundColor: colours.canvas,
  },
  multiline: { minHeight: 104, paddingVertical: space.m, textAlignVertical: 'top' },
});
