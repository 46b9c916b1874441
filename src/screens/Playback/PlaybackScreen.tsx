import type { StackScreenProps } from '@react-navigation/stack';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useCallback, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AnalysisLayout } from '../../components/analysis/AnalysisLayout';
import { Curves } from '../../components/analysis/Curves';
import { layout } from '../../components/theme/layout';
import { Button } from '../../components/ui/Button';
import { AsyncScreen } from '../../components/ui/AsyncScreen';
import { Text } from '../../components/ui/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useStores } from '../../hooks/useStores';
import { createPlayback, type Playback } from '../../store/playback';
import type { Capture } from '../../utils/formats/Capture';
import { formatCaptureKind } from '../../utils/i18n/formatCaptureTitle';
import { readFirstScene } from '../../utils/storage/readFirstScene';
import type { Curve } from '../../utils/thermal/Curve';
import type { Routes } from '../routes';
import { PlaybackControls } from './PlaybackControls';

interface PlayerProps {
  capture: Capture;
  playback: Playback;
  curves: readonly Curve[];
}

function Player({ capture, playback, curves }: PlayerProps): ReactNode {
  const { album, exporter, notices } = useStores();
  const format = useFormatter();
  const { t } = format;
  const { instrument } = playback;
  const second = useStore(playback, ({ positionMs }) => Math.floor(positionMs / 1000));
  const live = useStore(instrument, ({ readoutScene }) => readoutScene?.frame.status === 'live');
  const lastSecond = Math.floor(capture.durationMs / 1000);
  useEffect(() => playback.pause, [playback]);

  async function saveFrame(): Promise<void> {
    playback.pause();
    const scene = instrument.getScene();
    const takenAt = addMilliseconds(capture.createdAt, playback.getFrameElapsedMs());
    if (
      scene &&
      (await notices.runTask(t('album.editor.saving'), () => album.savePhoto(scene, capture.device, takenAt)))
    ) {
      notices.showInfo(() => t('album.photoSaved'));
    }
  }

  return (
    <AnalysisLayout
      instrument={instrument}
      title={formatCaptureKind(capture, format)}
      actions={
        <View style={layout.headerAction}>
          <Text testID="frame-time" variant="strong">
            {format.duration(second * 1000)}
          </Text>
          {!live && (
            <Text variant="label" colour="warn">
              {t('recording.gap')}
            </Text>
          )}
        </View>
      }
      footer={
        <>
          <Button fill label={t('recording.saveFrame')} disabled={!live} onPress={saveFrame} />
          <Button
            fill
            kind="primary"
            icon={FileSpreadsheet}
            label={t('album.share.excel')}
            onPress={() => exporter.shareCurves(capture, curves)}
          />
        </>
      }
    >
      <Curves curves={curves} lastSecond={lastSecond} cursorSecond={second} />
      <PlaybackControls playback={playback} second={second} lastSecond={lastSecond} />
    </AnalysisLayout>
  );
}

export function PlaybackScreen({ route }: StackScreenProps<Routes, 'Playback'>): ReactNode {
  const { album, notices } = useStores();
  const { t } = useFormatter();
  const { captureId } = route.params;
  const loaded = useAsyncValue(
    useCallback(async () => {
      const capture = album.getCapture(captureId);
      const reader = await album.openReader(capture);
      const playback = createPlayback(reader, await readFirstScene(capture, reader), notices.showError);
      return { capture, playback, curves: await album.readCurves(capture) };
    }, [album, captureId, notices]),
  );
  return (
    <AsyncScreen title={t('recording.analysis')} state={loaded}>
      {(playerProps) => <Player {...playerProps} />}
    </AsyncScreen>
  );
}
