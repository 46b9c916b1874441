import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { histogramOf, profileOf } from '../../utils/thermal/distribution';
import type { RawImage } from '../../utils/thermal/Frame';
import type { RegionStatistics } from '../../utils/thermal/measure';
import { layout } from '../theme/layout';
import { colours } from '../theme/tokens';
import { Text } from '../ui/Text';
import { LineChart } from './LineChart';

interface Props {
  image: RawImage;
  statistics: RegionStatistics;
}

const BIN_COUNT = 24;

export function Profile({ image, statistics }: Props): ReactNode {
  const { t } = useFormatter();
  const points = profileOf(image, statistics).map((celsius, x) => ({ x, celsius }));
  return (
    <View style={styles.profile}>
      <LineChart
        label={t('instrument.region.profile')}
        xTitle={t('instrument.region.alongLine')}
        xRange={[0, Math.max(1, points.length - 1)]}
        lines={[{ colour: 'text', points }]}
      />
    </View>
  );
}

export function Histogram({ image, statistics }: Props): ReactNode {
  const { t, temperature } = useFormatter();
  const histogram = histogramOf(image, statistics, BIN_COUNT);
  if (!histogram) return null;
  const maxCount = Math.max(...histogram.counts);
  return (
    <View accessible role="img" aria-label={t('instrument.region.histogram')} style={layout.stack}>
      <Text variant="label">{t('instrument.region.histogram')}</Text>
      <View style={styles.bars}>
        {histogram.counts.map((count, bin) => (
          <View
            key={bin}
            style={[styles.bar, { height: `${(100 * count) / maxCount}%`, minHeight: count > 0 ? 2 : 0 }]}
          />
        ))}
      </View>
      <View style={styles.ends}>
        <Text variant="label">{temperature(histogram.minC)}</Text>
        <Text variant="label">{temperature(histogram.maxC)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { height: 170 },
  bars: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    borderBottomWidth: 1,
    borderColor: colours.outline,
  },
  bar: { flex: 1, backgroundColor: colours.muted },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
