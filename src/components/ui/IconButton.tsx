import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../theme/layout';
import { colours, radius, size, type Colour } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  colour?: Colour;
  raised?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, colour, raised, disabled }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[layout.centred, styles.button, raised && styles.raised]}
    >
      <Icon icon={icon} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: size.target, height: size.target, borderRadius: radius.control },
  raised: { backgroundColor: colours.raised },
});
