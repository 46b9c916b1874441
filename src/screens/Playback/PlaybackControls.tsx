import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../components/theme/layout';
import { space } from '../../components/theme/tokens';
import { IconButton } from '../../components/ui/IconButton';
import { Slider } from '../../components/ui/Slider';
import { useFormatter } from '../../hooks/useFormatter';
import type { Playback } from '../../store/playback';

interface Props {
  playback: Playback;
  second: number;
  lastSecond: number;
}

export function PlaybackControls({ playback, second, lastSecond }: Props): ReactNode {
  const { t } = useFormatter();
  const playing = useStore(playback, (state) => state.playing);
  const seekToSecond = (targetSecond: number): Promise<void> => playback.seek(targetSecond * 1000);
  return (
    <View style={styles.controls}>
      {playing ? (
        <IconButton
          raised
          icon={Pause}
          colour="accent"
          label={t('recording.pause')}
          onPress={playback.pause}
        />
      ) : (
        <IconButton raised icon={Play} colour="accent" label={t('recording.play')} onPress={playback.play} />
      )}
      <IconButton
        icon={Minus}
        label={t('recording.secondBack')}
        disabled={second === 0}
        onPress={() => seekToSecond(second - 1)}
      />
      <Slider
        label={t('recording.position')}
        value={second}
        maximumValue={Math.max(1, lastSecond)}
        step={1}
        onValueChange={seekToSecond}
        style={layout.fill}
      />
      <IconButton
        icon={Plus}
        label={t('recording.secondOn')}
        disabled={second === lastSecond}
        onPress={() => seekToSecond(second + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', paddingLeft: space.l } });
