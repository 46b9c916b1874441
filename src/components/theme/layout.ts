import { StyleSheet } from 'react-native';
import { space } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  stack: { gap: space.s },
  centred: { alignItems: 'center', justifyContent: 'center' },
  /** Wraps a header action that has no padding of its own. */
  headerAction: { alignItems: 'flex-end', marginRight: space.l },
  /** The content of a scrolling screen or sheet. */
  page: { padding: space.l, gap: space.l },
});
