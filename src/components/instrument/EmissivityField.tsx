import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CONDITION_LIMITS } from '../../utils/thermal/Conditions';
import { roundTo } from '../../utils/thermal/units';
import { NumberField } from '../ui/NumberField';
import { Slider } from '../ui/Slider';

interface Props {
  label: string;
  value: number;
  onChange: (emissivity: number) => void;
  disabled?: boolean;
}

export const EMISSIVITY_STEPS = { limits: CONDITION_LIMITS.emissivity, step: 0.01, decimals: 2 };

export function EmissivityField(props: Props): ReactNode {
  const { label, value, onChange, disabled } = props;
  const { limits, step, decimals } = EMISSIVITY_STEPS;
  return (
    <View>
      <NumberField {...props} {...EMISSIVITY_STEPS} />
      <Slider
        label={label}
        value={value}
        minimumValue={limits.min}
        maximumValue={limits.max}
        step={step}
        disabled={disabled}
        onValueChange={(next) => onChange(roundTo(next, decimals))}
      />
    </View>
  );
}
