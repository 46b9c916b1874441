import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteCaptures } from '../../hooks/useDeleteCaptures';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import type { Capture } from '../../utils/formats/Capture';
import type { MenuAction } from './CaptureMenu';

/** Returns the actions for a list of captures, newest first. `onDone` is not called after sharing. */
export function useCaptureActions(onDone: () => void): (captures: readonly Capture[]) => MenuAction[] {
  const navigation = useNavigation();
  const { exporter, reportDrafts } = useStores();
  const { t } = useFormatter();
  const deleteCaptures = useDeleteCaptures();

  function createReport(ids: readonly string[]): void {
    const oldestFirst = [...ids].reverse();
    onDone();
    navigation.navigate('ReportBuilder', { reportId: reportDrafts.beginDraft(oldestFirst) });
  }

  async function deleteSelection(ids: readonly string[]): Promise<void> {
    if (await deleteCaptures(ids)) onDone();
  }

  return (captures) => {
    const ids = captures.map(({ id }) => id);
    return [
      { icon: FileText, title: t('album.report'), onSelect: () => createReport(ids) },
      { icon: Share2, title: t('common.share'), onSelect: () => exporter.shareCaptures(captures) },
      { icon: Trash, title: t('common.delete'), onSelect: () => deleteSelection(ids) },
    ];
  };
}
