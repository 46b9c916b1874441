import type { ReactNode } from 'react';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLiveScene } from '../../../hooks/useLiveScene';
import { GuideButton } from '../../ui/GuideButton';
import { Note } from '../../ui/Note';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { getReading, type ReadoutName } from '../Readouts';
import { UncertaintyDetails } from '../UncertaintyDetails';
import type { SheetProps } from './SheetProps';

type Props = Pick<SheetProps, 'instrument' | 'onClose'> & { readout: ReadoutName };

export function ReadingSheet({ instrument, readout, onClose }: Props): ReactNode {
  const format = useFormatter();
  const { t } = format;
  const scene = useLiveScene(instrument);
  const frame = scene?.measurement.frame;
  return (
    <Sheet
      title={t(`instrument.trust.of.${readout}`)}
      action={<GuideButton page="measuring" />}
      onClose={onClose}
    >
      {scene ? (
        <UncertaintyDetails reading={getReading(readout, scene)} thermometer={scene.thermometer} />
      ) : (
        <Note>{t('instrument.waiting')}</Note>
      )}
      {frame && frame.outOfRangePixels > 0 && (
        <Text>
          {t('instrument.outOfRange.share', { share: format.share(frame.outOfRangePixels / frame.pixels) })}
        </Text>
      )}
    </Sheet>
  );
}
