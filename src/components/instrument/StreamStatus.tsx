import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { colours } from '../theme/tokens';
import { Button } from '../ui/Button';
import { StateView } from '../ui/StateView';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';

/** An overlay that dims the image and shows the stream status unless that is `live`. */
export function StreamStatus(): ReactNode {
  const { live, connection } = useStores();
  const { t } = useFormatter();
  const timedOut = useStore(live, (state) => state.timedOut);
  const frameStatus = useStore(
    live.instrument,
    ({ readoutScene }) => readoutScene?.frame.status ?? 'starting',
  );
  const status = timedOut ? 'silent' : frameStatus;
  if (status === 'live') return null;

  return (
    <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
      {status === 'silent' || status === 'noData' ? (
        <StateView
          icon={TriangleAlert}
          colour="warn"
          title={t(`live.stream.${status}`)}
          message={t(`live.stream.${status}Hint`)}
        >
          <Button kind="primary" label={t('common.retry')} onPress={connection.connect} />
        </StateView>
      ) : (
        <StateView
          title={t(`live.stream.${status}`)}
          message={status === 'warmingUp' ? t('live.stream.warmingUpHint') : undefined}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colours.plate },
  content: { flexGrow: 1 },
});
