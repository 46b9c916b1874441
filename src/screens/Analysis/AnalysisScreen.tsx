import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListVideo from 'lucide-react-native/icons/list-video';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AnalysisLayout } from '../../components/analysis/AnalysisLayout';
import { Curves } from '../../components/analysis/Curves';
import { RecordingTimer } from '../../components/instrument/RecordingTimer';
import { StreamStatus } from '../../components/instrument/StreamStatus';
import { layout } from '../../components/theme/layout';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsRecording } from '../../hooks/useIsRecording';
import { useLiveInstrument } from '../../hooks/useLiveInstrument';
import { useStores } from '../../hooks/useStores';
import { formatTimestamp } from '../../utils/formats/createCaptureHeader';
import { RecordingsSheet } from './RecordingsSheet';

export function AnalysisScreen(): ReactNode {
  const navigation = useNavigation();
  const { connection, exporter, liveCurves, recording } = useStores();
  const { t } = useFormatter();
  const instrument = useLiveInstrument();
  const { curves, second, startedAt } = useStore(liveCurves);
  const running = useIsRecording();
  const stale = useStore(instrument, ({ readoutScene }) => readoutScene?.frame.status !== 'live');
  const [listOpen, setListOpen] = useState(false);

  /** Opens the saved recording, because this screen's export covers only the last 10 minutes. */
  async function stopAndOpenRecording(): Promise<void> {
    const capture = await recording.stop();
    if (capture && navigation.isFocused()) navigation.navigate('Playback', { captureId: capture.id });
  }

  function exportCurves(): void {
    const { device } = connection.getState();
    const { setup } = instrument.getState();
    if (device && startedAt)
      void exporter.shareCurves({ createdAt: formatTimestamp(startedAt), device, setup }, curves);
  }

  return (
    <AnalysisLayout
      instrument={instrument}
      title={t('recording.analysis')}
      actions={
        running ? (
          <View style={layout.headerAction}>
            <RecordingTimer />
          </View>
        ) : (
          <IconButton icon={ListVideo} label={t('recording.recordings')} onPress={() => setListOpen(true)} />
        )
      }
      pictureOverlay={<StreamStatus />}
      footer={
        <>
          <Button
            fill
            icon={FileSpreadsheet}
            label={t('album.share.excel')}
            disabled={running || curves.every(({ samples }) => samples.length === 0)}
            onPress={exportCurves}
          />
          {running ? (
            <Button
              fill
              kind="danger"
              icon={CircleStop}
              label={t('recording.stop')}
              onPress={stopAndOpenRecording}
            />
          ) : (
            <Button
              fill
              kind="primary"
              icon={CircleDot}
              label={t('recording.startLog')}
              onPress={() => recording.start('log')}
            />
          )}
        </>
      }
      overlay={listOpen && <RecordingsSheet onClose={() => setListOpen(false)} />}
    >
      <Curves curves={curves} lastSecond={second} stale={stale} />
    </AnalysisLayout>
  );
}
