import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../theme/tokens';

/** `fraction` ranges from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.indicator, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.s, borderRadius: radius.plate, backgroundColor: colours.raised, overflow: 'hidden' },
  indicator: { flex: 1, backgroundColor: colours.accent },
});
