import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  children: string;
  tone?: 'muted' | 'warn' | 'danger';
}

/** A persistent inline hint or warning. */
export function Note({ children, tone = 'muted' }: Props): ReactNode {
  return (
    <View role={tone === 'muted' ? undefined : 'alert'} style={styles.note}>
      <Icon icon={tone === 'muted' ? Info : TriangleAlert} colour={tone} size={20} />
      <Text colour={tone} style={styles.message}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: space.m,
    padding: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.raised,
  },
  message: { flex: 1, fontSize: 14, lineHeight: 20 },
});
