import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Video from 'react-native-video';
import { layout } from '../../components/theme/layout';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { ErrorView, StateView } from '../../components/ui/StateView';
import { useFormatter } from '../../hooks/useFormatter';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useStores } from '../../hooks/useStores';
import { AppError } from '../../utils/ports/AppError';

interface Props {
  captureId: string;
  onEncodedChange: (encoded: boolean) => void;
  onCancel: () => void;
}

export function Mp4Player({ captureId, onEncodedChange, onCancel }: Props): ReactNode {
  const { album, exporter } = useStores();
  const { t } = useFormatter();
  const [fraction, setFraction] = useState(0);
  const [playError, setPlayError] = useState<AppError | null>(null);
  const source = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) => {
        const uri = await exporter.getMp4Uri(album.getCapture(captureId), { report: setFraction, signal });
        onEncodedChange(true);
        return { uri };
      },
      [album, captureId, exporter, onEncodedChange],
    ),
  );

  if (playError) return <ErrorView error={playError} onRetry={() => setPlayError(null)} />;
  if (source.status === 'failed') return <ErrorView error={source.error} onRetry={source.retry} />;
  if (source.status === 'loading') {
    return (
      <StateView title={t('recording.making')} message={t('recording.makingHint')}>
        <ProgressBar label={t('recording.making')} fraction={fraction} />
        <Button label={t('common.cancel')} onPress={onCancel} />
      </StateView>
    );
  }
  return (
    <View style={layout.fill}>
      <Video
        controls
        source={source.value}
        resizeMode="contain"
        onError={(cause) => setPlayError(new AppError('video/play-failed', { cause }))}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
