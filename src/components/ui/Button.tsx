import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '../theme/layout';
import { colours, radius, size, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { background: 'accent', foreground: 'canvas' },
  secondary: { background: 'raised', foreground: 'text' },
  danger: { background: 'raised', foreground: 'danger' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  /** `primary` is for the one main action of a screen. */
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  /** Grows to fill the available row width. */
  fill?: boolean;
  /** Puts the icon above the label. */
  stacked?: boolean;
}

export function Button(props: Props): ReactNode {
  const { label, onPress, kind = 'secondary', icon, disabled, busy, fill, stacked } = props;
  const { background, foreground } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        layout.row,
        styles.button,
        fill && styles.fill,
        stacked && styles.stacked,
        { backgroundColor: colours[background] },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colours[foreground]} />
      ) : (
        icon && <Icon icon={icon} colour={foreground} size={stacked ? size.icon : 20} />
      )}
      <Text variant="strong" colour={foreground} centred style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
  stacked: { flexDirection: 'column', gap: space.xs, paddingHorizontal: space.xs, paddingVertical: space.m },
});
