import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { clamp } from '../../utils/thermal/clamp';
import { celsiusFrom, shownTemperature } from '../../utils/thermal/units';
import { NumberField, type NumberFieldProps } from './NumberField';

type Props = Omit<NumberFieldProps, 'step' | 'decimals' | 'unitSymbol'>;

/** `value`, `limits` and `onChange` use °C; the input uses the selected unit. */
export function TemperatureField({ value, onChange, limits, ...rest }: Props): ReactNode {
  const { unit, unitSymbol } = useFormatter();
  return (
    <NumberField
      value={value === null ? null : shownTemperature(unit, value)}
      onChange={(degrees) => onChange(clamp(celsiusFrom(unit, degrees), limits.min, limits.max))}
      limits={{ min: shownTemperature(unit, limits.min), max: shownTemperature(unit, limits.max) }}
      step={1}
      decimals={1}
      unitSymbol={unitSymbol}
      {...rest}
    />
  );
}
