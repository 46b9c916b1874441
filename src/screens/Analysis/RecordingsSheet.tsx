import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../components/theme/layout';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Note } from '../../components/ui/Note';
import { Sheet } from '../../components/ui/Sheet';
import { useDeleteCaptures } from '../../hooks/useDeleteCaptures';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { formatCaptureKind } from '../../utils/i18n/formatCaptureTitle';

const MAX_LISTED_COUNT = 20;

export function RecordingsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const format = useFormatter();
  const { t } = format;
  const deleteCaptures = useDeleteCaptures();
  const recordings = useStore(useStores().album, ({ captures }) => captures).filter(
    ({ kind }) => kind !== 'photo',
  );

  return (
    <Sheet title={t('recording.recordings')} onClose={onClose}>
      <View>
        {recordings.length === 0 && <Note>{t('recording.noRecordings')}</Note>}
        {recordings.slice(0, MAX_LISTED_COUNT).map((capture) => (
          <View key={capture.id} style={layout.row}>
            <View style={layout.fill}>
              <ListRow
                title={formatCaptureKind(capture, format)}
                detail={format.dateTime(new Date(capture.createdAt))}
                onPress={() => navigation.navigate('Playback', { captureId: capture.id })}
              />
            </View>
            <IconButton
              icon={Trash}
              colour="danger"
              label={`${t('common.delete')}: ${formatCaptureKind(capture, format)}`}
              onPress={() => deleteCaptures([capture.id])}
            />
          </View>
        ))}
        {recordings.length > MAX_LISTED_COUNT && (
          <ListRow title={t('recording.older')} onPress={() => navigation.navigate('Album')} />
        )}
      </View>
    </Sheet>
  );
}
