import BottomSheet from '@gorhom/bottom-sheet';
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
  /** `content` fits the content; `half` also leaves the thermal image visible; `full` never resizes. */
  height?: 'content' | 'half' | 'full';
}

/**
 * A bottom sheet, open while mounted as a Screen's `overlay`. It has no scrim and never covers the readouts,
 * so they stay visible while a setting changes.
 */
export function Sheet({ title, onClose, children, action, footer, height = 'content' }: Props): ReactNode {
  const { t } = useFormatter();
  const [container, onLayout] = useSize();
  useBackButton(onClose);
  const backdrop = (
    <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
  );

  return (
    <>
      {backdrop}
      <View style={styles.container} onLayout={onLayout}>
        {container && (
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enableContentPanningGesture={false}
            overDragResistanceFactor={0}
            enableDynamicSizing={false}
            snapPoints={SNAP_POINTS}
            android_keyboardInputMode="adjustResize"
            animationConfigs={ANIMATION}
            handleComponent={null}
            backgroundComponent={null}
          >
            <View style={[styles.anchor, { height: container.height }]}>
              {backdrop}
              <View role="dialog" aria-label={title} style={[styles.sheet, HEIGHTS[height]]}>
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
            </View>
          </BottomSheet>
        )}
      </View>
    </>
  );
}

const ANIMATION = { duration: MOTION_MS };
/** Flexbox sizes the visible panel, so content and keyboard changes need no new snap point. */
const SNAP_POINTS = ['100%'];
const HEIGHTS = {
  content: { maxHeight: '100%' },
  half: { maxHeight: '62%' },
  full: { height: '100%' },
} as const;

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: size.readouts, pointerEvents: 'box-none' },
  anchor: { justifyContent: 'flex-end' },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.l, paddingTop: space.xs },
  content: { paddingTop: space.xs },
  footer: { paddingHorizontal: space.l, paddingVertical: space.s },
});
