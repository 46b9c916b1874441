import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { colours, radius, space } from '../theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  /** Called on Android's Back button. */
  onDismiss: () => void;
  children: ReactNode;
}

export function Dialog({ title, onDismiss, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[layout.centred, styles.scrim]}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, padding: space.l, backgroundColor: colours.scrim },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderRadius: radius.sheet,
    backgroundColor: colours.surface,
  },
  content: { padding: space.xl, gap: space.l },
});
