import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../components/theme/layout';
import { Button } from '../../components/ui/Button';
import { GuideButton } from '../../components/ui/GuideButton';
import { Note } from '../../components/ui/Note';
import { Screen } from '../../components/ui/Screen';
import { ErrorView, LoadingView, StateView } from '../../components/ui/StateView';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { ReportRow } from './ReportRow';

function ReportList(): ReactNode {
  const { t } = useFormatter();
  const stores = useStores();
  const { reports, unreadableCount, loadError } = useStore(stores.reports);
  const album = useStore(stores.album);

  if (loadError) return <ErrorView error={loadError} onRetry={stores.reports.load} />;
  // `checkOutdated` needs the captures, so wait for the album.
  if (album.loadError) return <ErrorView error={album.loadError} onRetry={stores.album.load} />;
  if (album.loading) return <LoadingView />;

  const captures = new Map(album.captures.map((capture) => [capture.id, capture]));
  return (
    <>
      {unreadableCount > 0 && (
        <View style={layout.page}>
          <Note tone="warn">{t('reports.list.unreadable')}</Note>
        </View>
      )}
      {reports.length === 0 ? (
        <StateView icon={FileText} title={t('reports.list.empty')} message={t('reports.list.emptyHint')} />
      ) : (
        <FlatList
          data={reports}
          renderItem={({ item }) => <ReportRow report={item} findCapture={(id) => captures.get(id)} />}
        />
      )}
    </>
  );
}

export function ReportsScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useFormatter();
  const { reportDrafts } = useStores();
  const unsavedReportId = useStore(reportDrafts, reportDrafts.getUnsavedReportId);

  return (
    <Screen
      title={t('reports.title')}
      actions={<GuideButton page="reports" />}
      footer={
        <Button
          fill
          kind="primary"
          icon={unsavedReportId ? FilePen : Plus}
          label={t(unsavedReportId ? 'reports.list.continueDraft' : 'reports.newReport')}
          onPress={() =>
            navigation.navigate('ReportBuilder', { reportId: unsavedReportId ?? reportDrafts.beginDraft([]) })
          }
        />
      }
    >
      <ReportList />
    </Screen>
  );
}
