import { useNavigation, usePreventRemove } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CaptureGrid } from '../../components/album/CaptureGrid';
import { NotesSheet, type Notes } from '../../components/album/NotesSheet';
import { layout } from '../../components/theme/layout';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ToolButton } from '../../components/ui/ToolButton';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { filterCaptures, NO_FILTER, type AlbumFilter } from '../../utils/album/AlbumFilter';
import { toggleSelection } from '../../utils/album/toggleSelection';
import type { Capture } from '../../utils/formats/Capture';
import { formatCaptureTitle } from '../../utils/i18n/formatCaptureTitle';
import { createDiscardConfirmation } from '../createDiscardConfirmation';
import { EmptyAlbumView, UnreadableNotes } from './AlbumState';
import { CaptureMenu } from './CaptureMenu';
import { FilterChips, FilterSheet, type FilterName } from './Filters';
import { useCaptureActions } from './useCaptureActions';

const ROUTE_BY_KIND = { photo: 'Editor', video: 'Video', log: 'Playback' } as const;

export function AlbumScreen(): ReactNode {
  const navigation = useNavigation();
  const { album, notices, phone } = useStores();
  const format = useFormatter();
  const { t } = format;
  const allCaptures = useStore(album, (state) => state.captures);
  const [filter, setFilter] = useState(NO_FILTER);
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const [notesCapture, setNotesCapture] = useState<Capture | null>(null);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const captures = useMemo(
    () => filterCaptures(allCaptures, filter, phone.now()),
    [allCaptures, filter, phone],
  );
  const selected = captures.filter(({ id }) => selectedIds?.has(id));
  const stopSelecting = (): void => setSelectedIds(null);
  const getActions = useCaptureActions(stopSelecting);
  usePreventRemove(selectedIds !== null, stopSelecting);

  function handlePress({ id, kind }: Capture): void {
    if (selectedIds) setSelectedIds(toggleSelection(selectedIds, id));
    else navigation.navigate(ROUTE_BY_KIND[kind], { captureId: id });
  }

  function renderMenu(capture: Capture): ReactNode {
    const analyse = {
      icon: ChartLine,
      title: t('album.analyse'),
      onSelect: () => navigation.navigate('Playback', { captureId: capture.id }),
    };
    const notes = { icon: Tag, title: t('album.notes.title'), onSelect: () => setNotesCapture(capture) };
    const actions = [...(capture.kind === 'video' ? [analyse] : []), notes, ...getActions([capture])];
    return (
      <CaptureMenu
        label={t('album.actions', { capture: formatCaptureTitle(capture, format) })}
        actions={actions}
      />
    );
  }

  function closeFilter(next: AlbumFilter): void {
    setFilter(next);
    setOpenFilter(null);
  }

  /** If saving fails, keep the sheet open unless the user confirms discarding `notes`. */
  async function closeNotes(id: string, notes: Notes | null): Promise<void> {
    const saved =
      !notes || (await notices.runTask(t('album.editor.saving'), () => album.editCapture(id, notes)));
    if (saved || (await notices.requestConfirmation(createDiscardConfirmation(t)))) setNotesCapture(null);
  }

  return (
    <Screen
      title={selectedIds ? t('album.selected', { number: selected.length }) : t('album.title')}
      actions={
        selectedIds ? (
          <IconButton
            icon={CheckCheck}
            label={t('album.selectAll')}
            onPress={() => setSelectedIds(new Set(captures.map(({ id }) => id)))}
          />
        ) : (
          captures.length > 0 && (
            <View style={layout.headerAction}>
              <Chip
                role="button"
                selected={false}
                label={t('album.select')}
                onPress={() => setSelectedIds(new Set())}
              />
            </View>
          )
        )
      }
      footer={
        selectedIds &&
        getActions(selected).map(({ icon, title, onSelect }) => (
          <ToolButton
            key={title}
            icon={icon}
            label={title}
            disabled={selected.length === 0}
            onPress={onSelect}
          />
        ))
      }
      overlay={
        (openFilter && (
          <FilterSheet name={openFilter} captures={allCaptures} filter={filter} onClose={closeFilter} />
        )) ??
        (notesCapture && (
          <NotesSheet capture={notesCapture} onClose={(notes) => closeNotes(notesCapture.id, notes)} />
        ))
      }
    >
      {allCaptures.length > 0 && <FilterChips filter={filter} onOpen={setOpenFilter} />}
      <UnreadableNotes />
      {captures.length > 0 ? (
        <CaptureGrid
          captures={captures}
          selectedIds={selectedIds}
          onPress={handlePress}
          renderMenu={selectedIds ? undefined : renderMenu}
        />
      ) : (
        <EmptyAlbumView onClearFilters={() => setFilter(NO_FILTER)} />
      )}
    </Screen>
  );
}
