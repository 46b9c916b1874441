import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { parseTags, TAGS_MAX_LENGTH } from '../../utils/album/tags';
import { NOTE_MAX_LENGTH, type Capture } from '../../utils/formats/Capture';
import { formatCaptureKind } from '../../utils/i18n/formatCaptureTitle';
import { formatDeviceProperties } from '../../utils/i18n/formatDeviceProperties';
import { PropertyList } from '../ui/PropertyList';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

export type Notes = Pick<Capture, 'note' | 'tags'>;

interface Props {
  capture: Capture;
  /** Receives the edited notes, or null if they are unchanged. */
  onClose: (notes: Notes | null) => void;
}

export function NotesSheet({ capture, onClose }: Props): ReactNode {
  const format = useFormatter();
  const { t } = format;
  const storedTags = capture.tags.join(', ');
  const [note, setNote] = useState(capture.note);
  const [tags, setTags] = useState(storedTags);
  const changed = note !== capture.note || tags !== storedTags;
  return (
    <Sheet
      title={t('album.notes.title')}
      onClose={() => onClose(changed ? { note: note.trim(), tags: parseTags(tags) } : null)}
    >
      <TextField
        multiline
        label={t('album.notes.note')}
        value={note}
        maxLength={NOTE_MAX_LENGTH}
        onChangeText={setNote}
      />
      <TextField
        label={t('album.notes.tags')}
        value={tags}
        maxLength={TAGS_MAX_LENGTH}
        autoCapitalize="none"
        onChangeText={setTags}
      />
      <PropertyList
        properties={[
          [formatCaptureKind(capture, format), format.dateTime(new Date(capture.createdAt))],
          ...formatDeviceProperties(capture.device, format),
        ]}
      />
    </Sheet>
  );
}
