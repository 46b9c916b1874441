import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAutoAlignment } from '../../hooks/useAutoAlignment';
import { useFormatter } from '../../hooks/useFormatter';
import { DISPLAY_EFFECTS, type DisplayEffect } from '../../utils/imaging/Look';
import { layout } from '../theme/layout';
import { Button } from '../ui/Button';
import { RadioGroup } from '../ui/RadioGroup';
import { Text } from '../ui/Text';
import type { SheetProps } from './sheets/SheetProps';

/** Selects the display effect and aligns the visible image. Requires a visible frame. */
export function EffectControls({
  instrument,
  openSheet,
}: Pick<SheetProps, 'instrument' | 'openSheet'>): ReactNode {
  const { t } = useFormatter();
  const currentEffect = useStore(instrument, ({ look }) => look.effect);
  const { status, startAlignment } = useAutoAlignment(instrument);

  function selectEffect(effect: DisplayEffect): void {
    instrument.setLook({ effect });
    if (currentEffect === 'thermal' && effect !== 'thermal') startAlignment();
  }

  return (
    <View style={layout.stack}>
      <RadioGroup
        singleRow
        label={t('picture.effect.title')}
        options={DISPLAY_EFFECTS}
        getLabel={(effect) => t(`picture.effect.${effect}`)}
        value={currentEffect}
        onChange={selectEffect}
      />
      {currentEffect !== 'thermal' && (
        <>
          <Text aria-live="polite" variant="label" colour={status === 'unsure' ? 'warn' : 'muted'}>
            {t(`picture.alignment.${status}`)}
          </Text>
          <View style={layout.row}>
            <Button
              fill
              label={t('picture.alignment.automatic')}
              busy={status === 'busy'}
              onPress={startAlignment}
            />
            <Button
              fill
              label={t('picture.alignment.byHand')}
              onPress={() => openSheet({ name: 'alignment' })}
            />
          </View>
        </>
      )}
    </View>
  );
}
