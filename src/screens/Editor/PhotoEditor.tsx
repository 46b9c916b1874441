import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import Tag from 'lucide-react-native/icons/tag';
import { useRef, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { NotesSheet, type Notes } from '../../components/album/NotesSheet';
import { InstrumentScreen } from '../../components/instrument/InstrumentScreen';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import type { Instrument } from '../../store/instrument';
import type { Capture } from '../../utils/formats/Capture';
import { createDiscardConfirmation } from '../createDiscardConfirmation';
import { ShareSheet } from './ShareSheet';

export function PhotoEditor({ photo, instrument }: { photo: Capture; instrument: Instrument }): ReactNode {
  const navigation = useNavigation();
  const { album, notices } = useStores();
  const { t } = useFormatter();
  const [notes, setNotes] = useState<Notes | null>(null);
  const [sheet, setSheet] = useState<'notes' | 'share' | null>(null);
  const instrumentChanged = useStore(
    instrument,
    ({ setup, look }) => JSON.stringify([setup, look]) !== JSON.stringify([photo.setup, photo.look]),
  );
  const changed = instrumentChanged || notes !== null;
  const annotatedPhoto = { ...photo, ...notes };
  const saved = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    if (saved.current || (await notices.requestConfirmation(createDiscardConfirmation(t))))
      navigation.dispatch(data.action);
  });

  async function savePhoto(asCopy: boolean): Promise<void> {
    const { setup, look, span } = instrument.getScene() ?? photo;
    const edits = { setup, look, span, note: annotatedPhoto.note, tags: annotatedPhoto.tags };
    saved.current = await notices.runTask(t('album.editor.saving'), () =>
      (asCopy ? album.saveCopy : album.editCapture)(photo.id, edits),
    );
    if (!saved.current) return;
    notices.showInfo(() => t(asCopy ? 'album.editor.copySaved' : 'album.editor.saved'));
    navigation.goBack();
  }

  function closeNotes(editedNotes: Notes | null): void {
    setNotes(editedNotes ?? notes);
    setSheet(null);
  }

  return (
    <InstrumentScreen
      instrument={instrument}
      title={t('album.editor.title')}
      actions={
        <>
          <IconButton
            icon={Tag}
            label={t('album.notes.title')}
            colour={annotatedPhoto.note || annotatedPhoto.tags.length > 0 ? 'accent' : 'text'}
            onPress={() => setSheet('notes')}
          />
          <IconButton icon={Share2} label={t('common.share')} onPress={() => setSheet('share')} />
        </>
      }
      footer={
        <>
          <Button fill label={t('album.editor.saveCopy')} onPress={() => savePhoto(true)} />
          <Button
            fill
            kind="primary"
            label={t('common.save')}
            disabled={!changed}
            onPress={() => savePhoto(false)}
          />
        </>
      }
      overlay={
        (sheet === 'notes' && <NotesSheet capture={annotatedPhoto} onClose={closeNotes} />) ||
        (sheet === 'share' && (
          <ShareSheet photo={annotatedPhoto} instrument={instrument} onClose={() => setSheet(null)} />
        ))
      }
    />
  );
}
