import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveScene } from '../../hooks/useLiveScene';
import { useStores } from '../../hooks/useStores';
import type { Instrument } from '../../store/instrument';
import type { Capture } from '../../utils/formats/Capture';

interface Props {
  photo: Capture;
  instrument: Instrument;
  onClose: () => void;
}

/** Shares the current state of `instrument`, including unsaved edits. */
export function ShareSheet({ photo, instrument, onClose }: Props): ReactNode {
  const { exporter } = useStores();
  const { t } = useFormatter();
  const scene = useLiveScene(instrument);
  return (
    <Sheet title={t('common.share')} onClose={onClose}>
      {scene && (
        <View>
          <ListRow
            icon={ImageIcon}
            title={t('album.share.picture')}
            detail={t('album.share.pictureHint')}
            onPress={() => exporter.sharePicture(photo, scene)}
          />
          <ListRow
            icon={FileSpreadsheet}
            title={t('album.share.excel')}
            detail={t('album.share.pixelsHint')}
            onPress={() => exporter.sharePixels(photo, scene)}
          />
        </View>
      )}
    </Sheet>
  );
}
