import { cumsum } from 'd3-array';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useSize } from '../../hooks/useSize';
import { buildAlbumRows, type AlbumRow } from '../../utils/album/buildAlbumRows';
import type { Capture } from '../../utils/formats/Capture';
import { layout } from '../theme/layout';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { CaptureTile } from './CaptureTile';

const COLUMN_COUNT = 3;
const HEADING_HEIGHT = 40;

interface Props {
  captures: readonly Capture[];
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onPress: (capture: Capture) => void;
  /** Rendered on top of each tile. */
  renderMenu?: (capture: Capture) => ReactNode;
}

/** A virtualized grid of `captures`, grouped by day. */
export function CaptureGrid({ captures, selectedIds, onPress, renderMenu }: Props): ReactNode {
  const format = useFormatter();
  const [containerSize, onLayout] = useSize();
  const width = Math.floor((containerSize?.width ?? 0) / COLUMN_COUNT);
  const height = Math.round((width * 4) / 3);
  const rows = useMemo(() => buildAlbumRows(captures, COLUMN_COUNT), [captures]);
  const offsets = useMemo(
    () => [0, ...cumsum(rows, (row) => ('day' in row ? HEADING_HEIGHT : height))],
    [rows, height],
  );

  const renderRow = ({ item }: { item: AlbumRow }): ReactElement =>
    'day' in item ? (
      <View style={styles.heading}>
        <Text role="heading" variant="label">
          {format.date(item.day)}
        </Text>
      </View>
    ) : (
      <View style={styles.row}>
        {item.captures.map((capture) => (
          <View key={capture.id} style={{ width, height }}>
            <CaptureTile capture={capture} selected={selectedIds?.has(capture.id)} onPress={onPress} />
            {renderMenu?.(capture)}
          </View>
        ))}
      </View>
    );

  return (
    <View onLayout={onLayout} style={layout.fill}>
      {containerSize && (
        <FlatList
          data={rows}
          renderItem={renderRow}
          getItemLayout={(_, index) => ({
            index,
            offset: offsets[index],
            length: offsets[index + 1] - offsets[index],
          })}
          initialNumToRender={7}
          windowSize={3}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { height: HEADING_HEIGHT, justifyContent: 'center', paddingHorizontal: space.l },
  row: { flexDirection: 'row' },
});
