import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { size, space, type Colour } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Pick<ComponentProps<typeof Touchable>, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  onPress: () => void;
  detail?: string;
  detailColour?: Colour;
  icon?: LucideIcon;
  /** Replaces the default chevron. */
  trailing?: ReactNode;
}

export function ListRow({ title, onPress, detail, detailColour, icon, trailing, ...rest }: Props): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={[layout.row, styles.row]} {...rest}>
      {icon && <Icon icon={icon} />}
      <View style={styles.text}>
        <Text>{title}</Text>
        {detail ? (
          <Text variant="label" colour={detailColour}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? <Icon icon={ChevronRight} colour="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, gap: space.m, paddingVertical: space.s },
  text: { flex: 1, gap: 2 },
});
