import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { layout } from '../theme/layout';
import { colours, space } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

/** Shows a running recording on screens that have no live image. */
export function RecordingBanner(): ReactNode {
  const { recording } = useStores();
  const { t, duration } = useFormatter();
  const running = useStore(recording, (state) => state.running);
  if (!running) return null;
  return (
    <View style={[layout.row, styles.banner]}>
      <Text role="timer" variant="strong" colour="danger" style={layout.fill}>
        {`${t(`album.kinds.${running.kind}`)} ${duration(running.elapsedMs)}`}
      </Text>
      <Chip role="button" selected={false} label={t('recording.stop')} onPress={recording.stop} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.l, paddingVertical: space.xs, backgroundColor: colours.surface },
});
