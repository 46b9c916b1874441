import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../theme/layout';
import { colours, radius, size, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  disabled?: boolean;
  /** Uses the full touch target height and grows to fill the row. */
  fill?: boolean;
  /** With `fill`, takes an equal share of the row and allows a two-line label. */
  equalWidth?: boolean;
}

export function Chip(props: Props): ReactNode {
  const { label, selected, onPress, role = 'radio', icon, disabled, fill, equalWidth } = props;
  const foreground = selected ? 'canvas' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        layout.row,
        styles.chip,
        fill && styles.fill,
        equalWidth && styles.equalWidth,
        selected && styles.selected,
      ]}
    >
      {icon && <Icon icon={icon} colour={foreground} size={18} />}
      <Text
        variant="strong"
        colour={foreground}
        centred
        numberOfLines={equalWidth ? 2 : 1}
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.chip,
    minWidth: size.target,
    maxWidth: 300,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    backgroundColor: colours.raised,
  },
  fill: { flexGrow: 1, minHeight: size.target, maxWidth: '100%' },
  equalWidth: { flexBasis: 0, paddingHorizontal: space.xs },
  selected: { backgroundColor: colours.accent },
});
