import { range } from 'd3-array';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { Curve } from '../../utils/thermal/Curve';
import { regionTitle } from '../../utils/thermal/Region';
import { LabelledValue } from '../instrument/LabelledValue';
import { LineChart } from '../instrument/LineChart';
import { NO_VALUE_TEXT } from '../instrument/Readouts';
import { colours, space } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Text } from '../ui/Text';

const LINES = [
  { name: 'max', field: 'maxC', colour: 'hot' },
  { name: 'avg', field: 'avgC', colour: 'text' },
  { name: 'min', field: 'minC', colour: 'cold' },
] as const;
const TICK_SECONDS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800];

interface Props {
  curves: readonly Curve[];
  lastSecond: number;
  /** The playback position. The readings default to those at `lastSecond`. */
  cursorSecond?: number;
  /** Hides the readings, because the last sample is no longer current. */
  stale?: boolean;
}

/** Plots the selected region's curve and shows its readings at the cursor. */
export function Curves({ curves, lastSecond, cursorSecond, stale }: Props): ReactNode {
  const { t, duration, temperature } = useFormatter();
  const [selectedId, setSelectedId] = useState<string>();
  const curve = curves.find(({ region }) => region?.id === selectedId) ?? curves[0];
  const { samples } = curve;
  const sample = stale
    ? undefined
    : samples.findLast(({ second }) => second === (cursorSecond ?? lastSecond));

  const chart = useMemo(() => {
    const minSecond = samples.at(0)?.second ?? lastSecond;
    const maxSecond = Math.max(lastSecond, minSecond + 1);
    const step = TICK_SECONDS.find((seconds) => seconds * 5 > maxSecond - minSecond) ?? 3600;
    return {
      xRange: [minSecond, maxSecond] as const,
      xTicks: range(Math.ceil(minSecond / step) * step, maxSecond + 1, step),
      formatXTick: (second: number) => duration(second * 1000),
      lines: LINES.map(({ name, field, colour }) => ({
        name: t(`instrument.${name}`),
        colour,
        points: samples.map((each) => ({ x: each.second, celsius: each[field] })),
      })),
    };
  }, [samples, lastSecond, duration, t]);
  const [minSecond, maxSecond] = chart.xRange;

  function formatSampleValue(celsius: number | null | undefined): string {
    if (celsius === undefined) return NO_VALUE_TEXT;
    return celsius === null ? t('common.outOfRange') : temperature(celsius);
  }

  return (
    <View style={styles.curves}>
      <ChipRow>
        {curves.map((each) => (
          <Chip
            key={each.region?.id ?? ''}
            label={each.region ? regionTitle(each.region) : t('instrument.wholePicture')}
            selected={each === curve}
            onPress={() => setSelectedId(each.region?.id)}
          />
        ))}
      </ChipRow>
      <View style={styles.readings}>
        {LINES.map(({ name, field, colour }) => {
          const celsius = sample?.[field];
          return (
            <LabelledValue
              key={name}
              testID={`curve-${name}`}
              label={t(`instrument.${name}`)}
              value={formatSampleValue(celsius)}
              colour={celsius === null ? 'warn' : colour}
            />
          );
        })}
      </View>
      <View style={styles.chart}>
        <LineChart
          label={t('recording.temperature')}
          xTitle={t('recording.time', { count: samples.length })}
          {...chart}
        >
          {cursorSecond !== undefined && (
            <View
              style={[
                styles.cursor,
                { left: `${(100 * (cursorSecond - minSecond)) / (maxSecond - minSecond)}%` },
              ]}
            >
              <Text testID="curve-cursor" variant="label" colour="accent" centred style={styles.cursorTime}>
                {duration(cursorSecond * 1000)}
              </Text>
            </View>
          )}
        </LineChart>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  curves: { flex: 1, minHeight: 270 },
  readings: { flexDirection: 'row-reverse', paddingHorizontal: space.l, paddingVertical: space.xs },
  chart: { flex: 1, paddingHorizontal: space.l },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colours.accent,
  },
  cursorTime: { position: 'absolute', top: -space.l, left: -28, width: 58 },
});
