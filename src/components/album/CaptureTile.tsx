import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { Capture } from '../../utils/formats/Capture';
import { formatCaptureKind, formatCaptureTitle } from '../../utils/i18n/formatCaptureTitle';
import { layout } from '../theme/layout';
import { colours, radius, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Preview } from './Preview';

interface Props {
  capture: Capture;
  /** Undefined outside selection mode. */
  selected: boolean | undefined;
  onPress: (capture: Capture) => void;
}

export function CaptureTile({ capture, selected, onPress }: Props): ReactNode {
  const format = useFormatter();
  return (
    <Touchable
      testID="capture"
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={formatCaptureTitle(capture, format)}
      onPress={() => onPress(capture)}
      style={[styles.tile, selected && styles.selected]}
    >
      <Preview capture={capture} style={styles.preview} />
      {capture.kind !== 'photo' && (
        <Plate>
          <Text variant="label" colour="text">
            {formatCaptureKind(capture, format)}
          </Text>
        </Plate>
      )}
      {selected !== undefined && (
        <View style={[layout.centred, styles.checkbox, selected && styles.selected]}>
          {selected && <Icon icon={Check} colour="canvas" size={18} />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: 2, borderRadius: radius.plate },
  selected: { backgroundColor: colours.accent },
  preview: { flex: 1, borderRadius: radius.plate },
  checkbox: {
    position: 'absolute',
    right: space.s,
    bottom: space.s,
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colours.text,
  },
});
