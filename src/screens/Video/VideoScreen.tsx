import { useIsFocused } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import type { Routes } from '../routes';
import { Mp4Player } from './Mp4Player';

export function VideoScreen({ route, navigation }: StackScreenProps<Routes, 'Video'>): ReactNode {
  const { album, exporter } = useStores();
  const { t } = useFormatter();
  const focused = useIsFocused();
  const { captureId } = route.params;
  const [encoded, setEncoded] = useState(false);
  return (
    <Screen
      title={t('album.kinds.video')}
      footer={
        <>
          <Button
            fill
            icon={Share2}
            label={t('common.share')}
            disabled={!encoded}
            onPress={() => exporter.shareCaptures([album.getCapture(captureId)])}
          />
          <Button
            fill
            kind="primary"
            icon={ChartLine}
            label={t('album.analyse')}
            onPress={() => navigation.navigate('Playback', { captureId })}
          />
        </>
      }
    >
      {focused && (
        <Mp4Player captureId={captureId} onEncodedChange={setEncoded} onCancel={navigation.goBack} />
      )}
    </Screen>
  );
}
