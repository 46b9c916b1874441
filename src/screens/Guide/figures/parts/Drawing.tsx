import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { colours, radius } from '../../../../components/theme/tokens';

/** A 320×160 SVG figure. Hidden from screen readers, because the adjacent text describes it. */
export function Drawing({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 320 160">
        <G fill="none" stroke={colours.muted} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 2,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
    overflow: 'hidden',
  },
});
