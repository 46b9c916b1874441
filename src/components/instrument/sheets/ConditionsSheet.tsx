import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  CONDITION_LIMITS,
  isReliable,
  RELIABLE_EMISSIVITY,
  type Conditions,
  type Limits,
} from '../../../utils/thermal/Conditions';
import { GuideButton } from '../../ui/GuideButton';
import { Note } from '../../ui/Note';
import { NumberField } from '../../ui/NumberField';
import { Sheet } from '../../ui/Sheet';
import { TemperatureField } from '../../ui/TemperatureField';
import { EmissivityField } from '../EmissivityField';
import { EmissivityHelp } from '../EmissivityHelp';
import { ReflectedField } from '../ReflectedField';
import type { SheetProps } from './SheetProps';

interface FieldProps {
  value: number;
  limits: Limits;
  disabled: boolean;
  onChange: (value: number) => void;
}

export function ConditionsSheet({ instrument, openSheet, onClose }: SheetProps): ReactNode {
  const { t, number } = useFormatter();
  const conditions = useStore(instrument, ({ setup }) => setup.conditions);
  const locked = useStore(instrument, (state) => state.locked);
  const getFieldProps = (key: keyof Conditions): FieldProps => ({
    value: conditions[key],
    limits: CONDITION_LIMITS[key],
    disabled: locked,
    onChange: (value) => instrument.setConditions({ [key]: value }),
  });

  return (
    <Sheet
      title={t('instrument.conditions.title')}
      action={<GuideButton page="emissivity" />}
      onClose={onClose}
    >
      {locked && <Note>{t('instrument.locked')}</Note>}
      <View>
        <EmissivityField label={t('instrument.conditions.emissivity')} {...getFieldProps('emissivity')} />
        <EmissivityHelp openSheet={openSheet} regionId={null} disabled={locked} />
      </View>
      {!isReliable(conditions.emissivity) && (
        <Note tone="warn">{t('instrument.trust.unreliable', { limit: number(RELIABLE_EMISSIVITY, 2) })}</Note>
      )}
      <ReflectedField instrument={instrument} />
      <NumberField
        label={t('instrument.conditions.distance')}
        unitSymbol="m"
        step={0.5}
        decimals={1}
        {...getFieldProps('distanceM')}
      />
      <TemperatureField label={t('instrument.conditions.air')} {...getFieldProps('airTempC')} />
      <NumberField
        label={t('instrument.conditions.humidity')}
        unitSymbol="%"
        step={5}
        decimals={0}
        {...getFieldProps('humidityPct')}
      />
    </Sheet>
  );
}
