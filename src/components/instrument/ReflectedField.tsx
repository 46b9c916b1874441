import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import type { Instrument } from '../../store/instrument';
import { CONDITION_LIMITS } from '../../utils/thermal/Conditions';
import { measureReflectedTemperature } from '../../utils/thermal/onSite';
import { regionTitle, type Region } from '../../utils/thermal/Region';
import { layout } from '../theme/layout';
import { Button } from '../ui/Button';
import { TemperatureField } from '../ui/TemperatureField';
import { Text } from '../ui/Text';

interface Props {
  instrument: Instrument;
  onEdit?: () => void;
  onSet?: () => void;
}

/** Sets `reflectedTempC` from typed input or from a region placed on foil. */
export function ReflectedField({ instrument, onEdit, onSet }: Props): ReactNode {
  const { notices } = useStores();
  const { t } = useFormatter();
  const { conditions, regions } = useStore(instrument, (state) => state.setup);
  const locked = useStore(instrument, (state) => state.locked);

  function setReflectedTemperature(reflectedTempC: number): void {
    instrument.setConditions({ reflectedTempC });
    onSet?.();
  }

  function measureFoil(foil: Region): void {
    const scene = instrument.getScene();
    const celsius =
      scene?.frame.status === 'live'
        ? measureReflectedTemperature(scene.frame, scene.thermometer, foil)
        : null;
    if (celsius === null) notices.showWarning(() => t('instrument.foil.failed', { id: foil.id }));
    else setReflectedTemperature(celsius);
  }

  return (
    <View style={layout.stack}>
      <TemperatureField
        label={t('instrument.conditions.reflected')}
        value={conditions.reflectedTempC}
        limits={CONDITION_LIMITS.reflectedTempC}
        disabled={locked}
        onEdit={onEdit}
        onChange={setReflectedTemperature}
      />
      <Text variant="label">{t('instrument.foil.how')}</Text>
      {regions.length > 0 && (
        <View style={layout.wrap}>
          {regions.map((region) => (
            <Button
              key={region.id}
              fill
              label={t('instrument.foil.use', { region: regionTitle(region) })}
              disabled={locked}
              onPress={() => measureFoil(region)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
