import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../theme/tokens';

/** A dark label background in the top left corner of an image. */
export function Plate({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.plate}>{children}</View>;
}

const styles = StyleSheet.create({
  plate: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.plate,
    backgroundColor: colours.plate,
    pointerEvents: 'none',
  },
});
