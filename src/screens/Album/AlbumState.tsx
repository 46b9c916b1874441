import { StackActions, useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '../../components/theme/tokens';
import { Button } from '../../components/ui/Button';
import { Note } from '../../components/ui/Note';
import { ErrorView, LoadingView, StateView } from '../../components/ui/StateView';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';

/** The loading, error, no-match or empty state of the Album. */
export function EmptyAlbumView({ onClearFilters }: { onClearFilters: () => void }): ReactNode {
  const navigation = useNavigation();
  const { album, connection } = useStores();
  const { t } = useFormatter();
  const { loading, loadError, captures } = useStore(album);
  const connected = useStore(connection, ({ device }) => device !== null);

  if (loading) return <LoadingView />;
  if (loadError) return <ErrorView error={loadError} onRetry={album.load} />;
  if (captures.length > 0) {
    return (
      <StateView icon={SearchX} title={t('album.noMatch')}>
        <Button label={t('album.clearFilters')} onPress={onClearFilters} />
      </StateView>
    );
  }
  return (
    <StateView icon={Images} title={t('album.empty')} message={t('album.emptyHint')}>
      <Button
        kind="primary"
        label={t(connected ? 'live.open' : 'album.connect')}
        onPress={() => navigation.dispatch(StackActions.popTo(connected ? 'LiveView' : 'Connect'))}
      />
    </StateView>
  );
}

export function UnreadableNotes(): ReactNode {
  const { t } = useFormatter();
  const unreadable = useStore(useStores().album, (state) => state.unreadable);
  return (['damaged', 'newer'] as const).map((kind) => {
    const count = unreadable.filter(({ problem }) => problem === kind).length;
    return (
      count > 0 && (
        <View key={kind} style={styles.note}>
          <Note tone="warn">{t(`album.${kind}`, { count })}</Note>
        </View>
      )
    );
  });
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.l, paddingVertical: space.xs } });
