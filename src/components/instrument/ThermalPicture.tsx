import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useFormatter } from '../../hooks/useFormatter';
import { useRegionGesture } from '../../hooks/useRegionGesture';
import { useScenePicture } from '../../hooks/useScenePicture';
import { useSize } from '../../hooks/useSize';
import type { Instrument } from '../../store/instrument';
import { orientedSize } from '../../utils/imaging/orientation';
import type { Size } from '../../utils/thermal/Frame';
import { layout } from '../theme/layout';

interface Props {
  instrument: Instrument;
  /** Whether touches add, move and resize regions. */
  editable?: boolean;
  /** Rendered on top of the container. */
  children?: ReactNode;
}

/** A smaller image is drawn at this size and scaled down, so that its labels do not overlap. In dp. */
const MIN_LAYOUT_EDGE = 280;

const Surface = memo(function Surface({ instrument, editable = false, width, height }: Props & Size) {
  const { t } = useFormatter();
  const scale = Math.min(1, Math.max(width, height) / MIN_LAYOUT_EDGE);
  const picture = useScenePicture(instrument, width / scale, height / scale);
  return (
    <GestureDetector gesture={useRegionGesture(instrument, width, height, editable)}>
      <View
        accessible
        role="img"
        aria-label={t('instrument.picture')}
        testID="thermal-image"
        collapsable={false}
        style={styles.surface}
      >
        <Canvas style={{ width, height }}>
          <Group transform={[{ scale }]}>
            <Picture picture={picture} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
});

/** The thermal image with markers, scaled to fit its container without cropping. */
export function ThermalPicture({ instrument, editable, children }: Props): ReactNode {
  const [containerSize, onLayout] = useSize();
  const frameSize = useStore(
    instrument,
    useShallow(
      ({ readoutScene }) => readoutScene && orientedSize(readoutScene.frame, readoutScene.look.orientation),
    ),
  );
  const scale =
    containerSize && frameSize
      ? Math.min(containerSize.width / frameSize.width, containerSize.height / frameSize.height)
      : 0;
  return (
    <View onLayout={onLayout} style={[layout.fill, layout.centred]}>
      {frameSize && scale > 0 && (
        <Surface
          instrument={instrument}
          editable={editable}
          width={Math.ceil(frameSize.width * scale)}
          height={Math.ceil(frameSize.height * scale)}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { position: 'absolute' } });
