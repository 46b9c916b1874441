import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { Scene } from '../../utils/imaging/Scene';
import { isReliable } from '../../utils/thermal/Conditions';
import { deltaT } from '../../utils/thermal/deltaT';
import type { RegionStatistics } from '../../utils/thermal/measure';
import type { Reading } from '../../utils/thermal/Reading';
import { regionTitle } from '../../utils/thermal/Region';
import { uncertaintyOf } from '../../utils/thermal/uncertainty';
import { layout } from '../theme/layout';
import { space, type Colour } from '../theme/tokens';
import { Text } from '../ui/Text';
import { LabelledValue } from './LabelledValue';

interface Props {
  scene: Scene;
  /** Null shows the statistics of the whole frame. */
  statistics: RegionStatistics | null;
}

/** One row of the statistics table. */
export function StatisticsRow({ scene, statistics }: Props): ReactNode {
  const format = useFormatter();
  const { t } = format;
  const { min, max, avg, stdDevK, pixels, outOfRangePixels } = statistics ?? scene.measurement.frame;
  const { conditions } = statistics?.thermometer ?? scene.thermometer;
  const { referenceId } = scene.setup;
  const id = statistics?.region.id ?? 'frame';
  const delta = statistics && deltaT(statistics, scene.measurement, referenceId);
  const reliable = isReliable(conditions.emissivity);
  const remarks = [
    id === referenceId && t('instrument.reference'),
    `ε\u00a0${format.number(conditions.emissivity, 2)}`,
    !reliable && t('instrument.unreliable'),
  ];

  function renderReadingCell(name: 'min' | 'avg' | 'max', reading: Reading, colour: Colour): ReactNode {
    const uncertainty = uncertaintyOf(reading, conditions);
    return (
      <LabelledValue
        testID={`${id}-${name}`}
        label={`${t(`instrument.${name}`)} ${uncertainty ? format.plusMinus(uncertainty.totalK) : ''}`}
        value={format.reading(reading)}
        colour={uncertainty ? colour : 'warn'}
      />
    );
  }

  return (
    <View style={layout.stack}>
      <View style={[layout.wrap, styles.heading]}>
        <Text variant="strong" style={layout.shrink}>
          {statistics ? regionTitle(statistics.region) : t('instrument.wholePicture')}
        </Text>
        <Text variant="label" colour={reliable ? 'muted' : 'warn'}>
          {remarks.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View style={styles.cells}>
        {renderReadingCell('min', min.reading, 'cold')}
        {renderReadingCell('avg', avg, 'text')}
        {renderReadingCell('max', max.reading, 'hot')}
      </View>
      <View style={styles.cells}>
        <LabelledValue
          testID={`${id}-deviation`}
          label={t('instrument.deviation')}
          value={stdDevK === null ? '–' : format.difference(stdDevK)}
          colour="muted"
        />
        <LabelledValue
          testID={`${id}-pixels`}
          label={t('instrument.pixels')}
          value={format.number(pixels, 0)}
          colour="muted"
        />
        <LabelledValue
          testID={`${id}-out-of-range`}
          label={t('common.outOfRange')}
          value={format.share(outOfRangePixels / pixels)}
          colour={outOfRangePixels > 0 ? 'warn' : 'muted'}
        />
      </View>
      {delta && referenceId !== null && (
        <View style={styles.cells}>
          <LabelledValue
            testID={`${id}-delta-avg`}
            label={t('instrument.deltaAvg', { reference: referenceId })}
            value={format.delta(delta.avgK)}
          />
          <LabelledValue
            testID={`${id}-delta-max`}
            label={t('instrument.deltaMax', { reference: referenceId })}
            value={format.delta(delta.maxK)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline', justifyContent: 'space-between' },
  cells: { flexDirection: 'row', gap: space.xs },
});
