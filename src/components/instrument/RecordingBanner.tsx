import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsRecording } from '../../hooks/useIsRecording';
import { useStores } from '../../hooks/useStores';
import { layout } from '../theme/layout';
import { colours, space } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { RecordingTimer } from './RecordingTimer';

/** Shows a running recording on screens that have no live image. */
export function RecordingBanner(): ReactNode {
  const { recording } = useStores();
  const { t } = useFormatter();
  const running = useIsRecording();
  if (!running) return null;
  return (
    <View style={[layout.row, styles.banner]}>
      <RecordingTimer />
      <Chip role="button" selected={false} label={t('recording.stop')} onPress={recording.stop} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'space-between',
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    backgroundColor: colours.surface,
  },
});
