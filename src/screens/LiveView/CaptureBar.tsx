import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Images from 'lucide-react-native/icons/images';
import Menu from 'lucide-react-native/icons/menu';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Preview } from '../../components/album/Preview';
import { layout } from '../../components/theme/layout';
import { colours, radius, size, space } from '../../components/theme/tokens';
import { ToolButton } from '../../components/ui/ToolButton';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsRecording } from '../../hooks/useIsRecording';
import { useStores } from '../../hooks/useStores';
import { takePhoto } from '../../store/takePhoto';

function Shutter(): ReactNode {
  const stores = useStores();
  const { t } = useFormatter();
  const [pendingCount, setPendingCount] = useState(0);

  async function handlePress(): Promise<void> {
    setPendingCount((count) => count + 1);
    await takePhoto(stores);
    setPendingCount((count) => count - 1);
  }

  return (
    <Touchable aria-label={t('live.shutter')} onPress={handlePress} style={styles.shutter}>
      <View style={[layout.centred, styles.release]}>
        {pendingCount > 0 && <ActivityIndicator color={colours.canvas} />}
      </View>
    </Touchable>
  );
}

export function CaptureBar({ onMenu }: { onMenu: () => void }): ReactNode {
  const navigation = useNavigation();
  const { album, recording } = useStores();
  const { t } = useFormatter();
  const newest = useStore(album, ({ captures }) => captures.at(0));
  const running = useIsRecording();
  const openAlbum = (): void => navigation.navigate('Album');

  return (
    <View style={styles.bar}>
      {newest ? (
        <Touchable aria-label={t('album.title')} onPress={openAlbum} style={[layout.fill, layout.centred]}>
          <Preview capture={newest} style={styles.thumbnail} />
        </Touchable>
      ) : (
        <ToolButton icon={Images} label={t('album.title')} onPress={openAlbum} />
      )}
      {running ? (
        <ToolButton icon={CircleStop} colour="danger" label={t('recording.stop')} onPress={recording.stop} />
      ) : (
        <ToolButton icon={Video} label={t('recording.record')} onPress={() => recording.start('video')} />
      )}
      <Shutter />
      <ToolButton
        icon={ChartLine}
        label={t('recording.curve')}
        onPress={() => navigation.navigate('Analysis')}
      />
      <ToolButton icon={Menu} label={t('live.menu')} onPress={onMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingBottom: space.s },
  thumbnail: { width: size.target, height: size.target, borderRadius: radius.control },
  shutter: {
    width: size.shutter,
    height: size.shutter,
    padding: space.xs,
    borderRadius: size.shutter / 2,
    borderWidth: 3,
    borderColor: colours.text,
  },
  release: { flex: 1, borderRadius: size.shutter / 2, backgroundColor: colours.accent },
});
