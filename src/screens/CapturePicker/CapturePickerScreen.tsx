import type { StackScreenProps } from '@react-navigation/stack';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { CaptureGrid } from '../../components/album/CaptureGrid';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { StateView } from '../../components/ui/StateView';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { toggleSelection } from '../../utils/album/toggleSelection';
import type { Routes } from '../routes';

export function CapturePickerScreen({
  navigation,
  route,
}: StackScreenProps<Routes, 'CapturePicker'>): ReactNode {
  const { album, reportDrafts } = useStores();
  const { t } = useFormatter();
  const { reportId } = route.params;
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  // Computed once, so the grid does not change during the closing animation.
  const [captures] = useState(() => {
    const includedIds = new Set(reportDrafts.getForm(reportId).items.map(({ captureId }) => captureId));
    return album.getState().captures.filter(({ id }) => !includedIds.has(id));
  });

  function addSelection(): void {
    reportDrafts.addCaptures(reportId, [...selectedIds]);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('reports.builder.add')}
      footer={
        selectedIds.size > 0 && (
          <Button
            fill
            kind="primary"
            label={t('reports.picker.add', { count: selectedIds.size })}
            onPress={addSelection}
          />
        )
      }
    >
      {captures.length === 0 ? (
        <StateView icon={Images} title={t('reports.picker.none')} message={t('reports.picker.noneHint')} />
      ) : (
        <CaptureGrid
          captures={captures}
          selectedIds={selectedIds}
          onPress={({ id }) => setSelectedIds(toggleSelection(selectedIds, id))}
        />
      )}
    </Screen>
  );
}
