import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/useFormatter';
import { TEXT_SIZES } from '../../../utils/imaging/Look';
import { RadioGroup } from '../../ui/RadioGroup';
import { Sheet } from '../../ui/Sheet';
import type { SheetProps } from './SheetProps';

export function TextSizeSheet({ instrument, onClose }: SheetProps): ReactNode {
  const { t } = useFormatter();
  const current = useStore(instrument, ({ look }) => look.textSize);
  return (
    <Sheet title={t('instrument.textSize.title')} onClose={onClose}>
      <RadioGroup
        label={t('instrument.textSize.label')}
        options={TEXT_SIZES}
        value={current}
        onChange={(textSize) => instrument.setLook({ textSize })}
      />
    </Sheet>
  );
}
