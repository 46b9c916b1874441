import { formatDeletionWarning } from '../store/reports/formatDeletionWarning';
import { reportProgress } from '../utils/ports/Progress';
import { useFormatter } from './useFormatter';
import { useStores } from './useStores';

/** Returns a function that confirms, deletes `ids` and resolves to true if all were deleted. */
export function useDeleteCaptures(): (ids: readonly string[]) => Promise<boolean> {
  const stores = useStores();
  const { album, notices } = stores;
  const { t } = useFormatter();
  return async (ids) => {
    const confirmed = await notices.requestConfirmation({
      title: t('album.deleteTitle', { count: ids.length }),
      message: `${t('album.deleteMessage')} ${formatDeletionWarning(stores, ids)}`.trim(),
      confirm: t('common.delete'),
      danger: true,
    });
    if (!confirmed) return false;
    return notices.runTask(t('album.deleting'), async (progress) => {
      for (const [index, id] of ids.entries()) {
        await album.remove(id);
        await reportProgress(progress, (index + 1) / ids.length);
      }
    });
  };
}
