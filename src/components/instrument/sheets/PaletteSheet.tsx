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

  /** The field commits pending input on unmount, which must not undo unlocking the span. */
  function updateSpanLimit(end: 'minC' | 'maxC', celsius: number): void {
    const currentSpan = instrument.getState().look.lockedSpan;
    if (currentSpan) instrument.setLook({ lockedSpan: setSpanLimit(currentSpan, end, celsius) });
  }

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
            onChange={(celsius) => updateSpanLimit(end, celsius)}
          />
        ))}
    </Sheet>
  );
}
