import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../theme/layout';
import { Chip } from './Chip';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  onChange: (value: Value) => void;
  getLabel?: (value: Value) => string;
  isDisabled?: (value: Value) => boolean;
  /** Wraps long labels instead of wrapping the row. */
  singleRow?: boolean;
}

/** A single-select group of chips. */
export function RadioGroup<Value extends string>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange, getLabel = String, isDisabled, singleRow } = props;
  return (
    <View style={layout.stack}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Chip
            key={option}
            fill
            equalWidth={singleRow}
            label={getLabel(option)}
            selected={option === value}
            disabled={isDisabled?.(option)}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}
