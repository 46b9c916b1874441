import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/useFormatter';
import { MIN_RECORDING_FPS } from '../../../store/limitSuperResolution';
import { SUPER_RESOLUTIONS } from '../../../utils/imaging/Look';
import { turnedClockwise } from '../../../utils/imaging/orientation';
import { layout } from '../../theme/layout';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Note } from '../../ui/Note';
import { RadioGroup } from '../../ui/RadioGroup';
import { Sheet } from '../../ui/Sheet';
import { EffectControls } from '../EffectControls';
import type { SheetProps } from './SheetProps';

export function ImageSheet({ instrument, openSheet, onClose }: SheetProps): ReactNode {
  const { t } = useFormatter();
  const { orientation, superResolution } = useStore(instrument, (state) => state.look);
  const x4Disabled = useStore(instrument, (state) => state.x4Disabled);
  const hasVisibleFrame = useStore(instrument, ({ readoutScene }) => Boolean(readoutScene?.visible));
  return (
    <Sheet height="half" title={t('picture.title')} onClose={onClose}>
      {hasVisibleFrame && <EffectControls instrument={instrument} openSheet={openSheet} />}
      <RadioGroup
        label={t('picture.superResolution.title')}
        options={SUPER_RESOLUTIONS}
        getLabel={(factor) => t(`picture.superResolution.${factor}`)}
        isDisabled={(factor) => factor === 'x4' && x4Disabled}
        value={superResolution}
        onChange={(factor) => instrument.setLook({ superResolution: factor })}
      />
      {x4Disabled && <Note>{t('picture.superResolution.tooSlow', { fps: MIN_RECORDING_FPS })}</Note>}
      <View style={layout.row}>
        <Button
          fill
          icon={RotateCw}
          label={t('instrument.rotate')}
          onPress={() => instrument.setLook({ orientation: turnedClockwise(orientation) })}
        />
        <Chip
          fill
          role="checkbox"
          icon={ArrowLeftRight}
          label={t('instrument.mirror')}
          selected={orientation.mirrored}
          onPress={() =>
            instrument.setLook({ orientation: { ...orientation, mirrored: !orientation.mirrored } })
          }
        />
      </View>
    </Sheet>
  );
}
