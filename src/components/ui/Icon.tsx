import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colours, size as sizes, type Colour } from '../theme/tokens';

interface Props {
  /** Import each from `lucide-react-native/icons/…`; the package's index would bundle them all. */
  icon: LucideIcon;
  colour?: Colour;
  size?: number;
}

export function Icon({ icon: Glyph, colour = 'text', size = sizes.icon }: Props): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={colours[colour]} size={size} strokeWidth={2} />
    </View>
  );
}
