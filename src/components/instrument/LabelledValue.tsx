import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../theme/layout';
import type { Colour } from '../theme/tokens';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  value: string;
  colour?: Colour;
  variant?: 'strong' | 'label';
  testID?: string;
}

/** Renders `value` below `label`, taking an equal share of its row. */
export function LabelledValue({ label, value, colour, variant = 'strong', testID }: Props): ReactNode {
  return (
    <View style={layout.fill}>
      <Text variant="label">{label}</Text>
      <Text testID={testID} variant={variant} colour={colour}>
        {value}
      </Text>
    </View>
  );
}
