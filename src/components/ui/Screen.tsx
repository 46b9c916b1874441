import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { layout } from '../theme/layout';
import { size, space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  children?: ReactNode;
  /** If set, the screen has a header with a Back button. */
  title?: string;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  /** The main action, pinned to the bottom as a row. */
  footer?: ReactNode;
  /** The open Sheet, if any. */
  overlay?: ReactNode;
  /** Wraps `children` in a padded ScrollView. */
  scrollable?: boolean;
}

export function Screen({ children, title, actions, footer, overlay, scrollable }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useFormatter();
  return (
    <View style={styles.screen}>
      {title !== undefined && (
        <View style={styles.header}>
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />
          <Text role="heading" variant="title" numberOfLines={2} style={layout.fill}>
            {title}
          </Text>
          {actions}
        </View>
      )}
      {scrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.page, styles.content]}>
          {children}
        </ScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer && <View style={[layout.row, styles.footer]}>{footer}</View>}
      {overlay && <View style={[styles.overlay, title !== undefined && styles.underHeader]}>{overlay}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: size.target },
  overlay: { position: 'absolute', inset: 0 },
  underHeader: { paddingTop: size.target },
  content: { flexGrow: 1 },
  footer: { paddingHorizontal: space.l, paddingVertical: space.s },
});
