import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/useFormatter';
import { nudgeAlignment } from '../../../utils/imaging/alignment/nudgeAlignment';
import { DEFAULT_LOOK } from '../../../utils/imaging/Look';
import type { Point } from '../../../utils/imaging/viewport';
import { space } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { NudgeButtons } from '../NudgeButtons';
import type { SheetProps } from './SheetProps';

const ZOOM_STEP = 1.01;

export function AlignmentSheet({ instrument, onClose }: SheetProps): ReactNode {
  const { t } = useFormatter();
  const look = useStore(instrument, (state) => state.look);

  function moveVisibleImage(direction: Point): void {
    const scene = instrument.getScene();
    if (scene) instrument.setLook({ alignment: nudgeAlignment({ ...scene, look }, direction) });
  }

  /** `scale` maps thermal to visible coordinates, so enlarging the visible image reduces it. */
  function zoomVisibleImage(factor: number): void {
    instrument.setLook({ alignment: { ...look.alignment, scale: look.alignment.scale / factor } });
  }

  return (
    <Sheet
      title={t('picture.alignment.title')}
      action={
        <IconButton
          icon={RotateCcw}
          label={t('picture.alignment.reset')}
          onPress={() => instrument.setLook({ alignment: DEFAULT_LOOK.alignment })}
        />
      }
      onClose={onClose}
    >
      <Text variant="label">{t('picture.alignment.move')}</Text>
      <View style={styles.buttons}>
        <NudgeButtons onNudge={moveVisibleImage} />
        <IconButton
          icon={ZoomOut}
          label={t('picture.alignment.smaller')}
          onPress={() => zoomVisibleImage(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('picture.alignment.larger')}
          onPress={() => zoomVisibleImage(ZOOM_STEP)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'space-evenly', marginHorizontal: -space.l },
});
