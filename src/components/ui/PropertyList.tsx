import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

/** Renders `[label, value]` pairs in two columns. */
export function PropertyList({
  properties,
}: {
  properties: readonly (readonly [string, string])[];
}): ReactNode {
  return (
    <View style={styles.properties}>
      {properties.map(([label, value]) => (
        <View key={label} style={styles.property}>
          <Text variant="label">{label}</Text>
          <Text variant="label" colour="text" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  properties: { gap: 6 },
  property: { flexDirection: 'row', gap: space.l },
  value: { flex: 1, textAlign: 'right' },
});
