import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/useFormatter';
import { setSpanLimit } from '../../../utils/imaging/span';
import { MODEL_RANGE } from '../../../utils/thermal/radiance';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { TemperatureField } from '../../ui/TemperatureField';
import { PalettePicker } from '../PalettePicker';
import type { SheetProps } from './SheetProps';

export function PaletteSheet({ instrument, onClose }: SheetProps): ReactNode {
  const { t } = useFormatter();
  const { palette, lockedSpan } = useStore(instrument, (state) => state.look);
  return (
    <Sheet height="half" title={t('instrument.palette.title')} onClose={onClose}>
      <PalettePicker value={palette} onChange={(name) => instrument.setLook({ palette: name })} />
      <SwitchRow
        title={t('instrument.span.lock')}
        detail={t(lockedSpan ? 'instrument.span.manual' : 'instrument.span.automatic')}
        value={lockedSpan !== null}
        onChange={(lock) => instrument.setLook({ lockedSpan: (lock && instrument.getScene()?.span) || null })}
      />
      {lockedSpan &&
        (['minC', 'maxC'] as const).map((end) => (
          <TemperatureField
            key={end}
            label={t(`instrument.span.${end}`)}
            value={lockedSpan[end]}
            limits={MODEL_RANGE}
            onChange={(celsius) => instrument.setLook({ lockedSpan: setSpanLimit(lockedSpan, end, celsius) })}
          />
        ))}
    </Sheet>
  );
}
