import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useFormatter } from '../../hooks/useFormatter';
import { useSize } from '../../hooks/useSize';
import { layout } from '../theme/layout';
import { colours, MOTION_MS, radius, size, space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Rendered next to the Close button. */
  action?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** Uses the maximum height regardless of the content. */
  tall?: boolean;
}

/**
 * A bottom sheet, open while mounted as a Screen's `overlay`. It has no scrim and never covers the readouts,
 * so they stay visible while a setting changes.
 */
export function Sheet({ title, onClose, children, action, footer, tall }: Props): ReactNode {
  const { t } = useFormatter();
  const [container, onLayout] = useSize();
  useBackButton(onClose);

  return (
    <>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={styles.container} onLayout={onLayout}>
        {container && (
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enableContentPanningGesture={false}
            android_keyboardInputMode="adjustResize"
            animationConfigs={ANIMATION}
            handleComponent={null}
            backgroundComponent={null}
          >
            <BottomSheetView>
              <View
                role="dialog"
                aria-label={title}
                style={[styles.sheet, tall ? { height: container.height } : { maxHeight: container.height }]}
              >
                <View style={styles.header}>
                  <Text role="heading" variant="title" numberOfLines={2} style={layout.fill}>
                    {title}
                  </Text>
                  {action}
                  <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                </View>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[layout.page, styles.content]}
                >
                  {children}
                </ScrollView>
                {footer && <View style={[layout.row, styles.footer]}>{footer}</View>}
              </View>
            </BottomSheetView>
          </BottomSheet>
        )}
      </View>
    </>
  );
}

const ANIMATION = { duration: MOTION_MS };

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: size.readouts, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.l, paddingTop: space.xs },
  content: { paddingTop: space.xs },
  footer: { paddingHorizontal: space.l, paddingVertical: space.s },
});
