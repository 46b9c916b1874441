import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useStores } from '../../hooks/useStores';
import type { Capture } from '../../utils/formats/Capture';
import { layout } from '../theme/layout';
import { colours } from '../theme/tokens';
import { Icon } from '../ui/Icon';

/** The preview image of `capture`, cropped to fill `style`. */
export function Preview({ capture, style }: { capture: Capture; style: StyleProp<ViewStyle> }): ReactNode {
  const { album } = useStores();
  const uri = useAsyncValue(useCallback(() => album.getPreviewUri(capture), [album, capture]));
  return (
    <View aria-hidden style={[layout.centred, styles.preview, style]}>
      {uri.status === 'failed' && <Icon icon={ImageOff} colour="muted" />}
      {uri.status === 'ready' && (
        <Image source={{ uri: uri.value }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { overflow: 'hidden', backgroundColor: colours.raised } });
