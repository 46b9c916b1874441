import { useCallback, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '../../components/theme/layout';
import { colours, space } from '../../components/theme/tokens';
import { Note } from '../../components/ui/Note';
import { Text } from '../../components/ui/Text';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import type { Capture } from '../../utils/formats/Capture';
import type { Reading } from '../../utils/thermal/Reading';
import { regionTitle, type Region } from '../../utils/thermal/Region';
import type { Statistics } from '../../utils/thermal/Statistics';

const COLUMNS = ['min', 'avg', 'max'] as const;

interface Row extends Record<(typeof COLUMNS)[number], Reading> {
  readonly region: Region | null;
}

/** Keeps only the readings, so a 50-item form does not retain 50 frames and their lookup tables. */
function createRow(region: Region | null, { min, avg, max }: Statistics): Row {
  return { region, min: min.reading, avg, max: max.reading };
}

/** The minimum, average and maximum of the whole frame and of each region of `capture`. */
export function TemperatureTable({ capture }: { capture: Capture }): ReactNode {
  const { album } = useStores();
  const format = useFormatter();
  const { t } = format;
  const rows = useAsyncValue(
    useCallback(async () => {
      const { frame, regions } = (await album.readScene(capture)).measurement;
      return [
        createRow(null, frame),
        ...regions.map((statistics) => createRow(statistics.region, statistics)),
      ];
    }, [album, capture]),
  );

  if (rows.status === 'loading')
    return <ActivityIndicator aria-label={t('common.loading')} color={colours.accent} />;
  if (rows.status === 'failed') return <Note tone="danger">{format.error(rows.error)}</Note>;
  return (
    <View style={layout.stack}>
      <View style={styles.row}>
        {COLUMNS.map((column) => (
          <Text key={column} variant="label" style={styles.cell}>
            {t(`instrument.${column}`)}
          </Text>
        ))}
      </View>
      {rows.value.map((row) => (
        <View key={row.region?.id ?? 'frame'} style={styles.row}>
          <Text variant="label" style={layout.fill}>
            {row.region ? regionTitle(row.region) : t('instrument.wholePicture')}
          </Text>
          {COLUMNS.map((column) => (
            <Text
              key={column}
              variant="label"
              colour={row[column].kind === 'outOfRange' ? 'warn' : 'text'}
              style={styles.cell}
            >
              {format.reading(row[column])}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.xs },
  cell: { width: '22%', textAlign: 'right' },
});
