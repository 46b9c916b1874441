import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../theme/layout';
import { size, type Colour } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  colour?: Colour;
  disabled?: boolean;
}

/** A toolbar button with an icon above its label. */
export function ToolButton({ icon, label, onPress, colour, disabled }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[layout.centred, styles.tool]}
    >
      <Icon icon={icon} colour={colour} />
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tool: { flex: 1, minHeight: size.target, gap: 2 } });
