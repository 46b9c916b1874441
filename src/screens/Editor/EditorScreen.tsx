import type { StackScreenProps } from '@react-navigation/stack';
import { useCallback, type ReactNode } from 'react';
import { AsyncScreen } from '../../components/ui/AsyncScreen';
import { useFormatter } from '../../hooks/useFormatter';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useStores } from '../../hooks/useStores';
import { createInstrument } from '../../store/instrument';
import type { Routes } from '../routes';
import { PhotoEditor } from './PhotoEditor';

export function EditorScreen({ route }: StackScreenProps<Routes, 'Editor'>): ReactNode {
  const { album } = useStores();
  const { t } = useFormatter();
  const { captureId } = route.params;
  const loaded = useAsyncValue(
    useCallback(async () => {
      const photo = album.getCapture(captureId);
      return { photo, instrument: createInstrument(photo, await album.readScene(photo)) };
    }, [album, captureId]),
  );
  return (
    <AsyncScreen title={t('album.editor.title')} state={loaded}>
      {(editorProps) => <PhotoEditor {...editorProps} />}
    </AsyncScreen>
  );
}
