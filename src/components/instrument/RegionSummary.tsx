import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveScene } from '../../hooks/useLiveScene';
import type { Instrument } from '../../store/instrument';
import { isReliable } from '../../utils/thermal/Conditions';
import type { Reading } from '../../utils/thermal/Reading';
import { regionTitle, type Region } from '../../utils/thermal/Region';
import { uncertaintyOf } from '../../utils/thermal/uncertainty';
import { layout } from '../theme/layout';
import { size, space, type Colour } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LabelledValue } from './LabelledValue';
import { NO_VALUE_TEXT } from './Readouts';

function LabelledReading({
  label,
  reading,
  colour,
}: {
  label: string;
  reading?: Reading;
  colour: Colour;
}): ReactNode {
  const format = useFormatter();
  const outOfRange = reading?.kind === 'outOfRange';
  return (
    <LabelledValue
      label={label}
      value={reading ? format.reading(reading) : NO_VALUE_TEXT}
      variant={outOfRange ? 'label' : 'strong'}
      colour={outOfRange ? 'warn' : colour}
    />
  );
}

interface Props {
  instrument: Instrument;
  region: Region;
  onPress: () => void;
}

export function RegionSummary({ instrument, region, onPress }: Props): ReactNode {
  const { t, plusMinus } = useFormatter();
  const statistics = useLiveScene(instrument)?.measurement.regions.find(
    (each) => each.region.id === region.id,
  );
  const uncertainty = statistics && uncertaintyOf(statistics.max.reading, statistics.thermometer.conditions);
  return (
    <Touchable testID="region-summary" onPress={onPress} style={styles.summary}>
      <View style={layout.row}>
        <Text variant="label" colour="accent" numberOfLines={1} style={layout.shrink}>
          {regionTitle(region)}
        </Text>
        {uncertainty && (
          <Text variant="label" colour="text">
            {plusMinus(uncertainty.totalK)}
          </Text>
        )}
        {statistics && !isReliable(statistics.thermometer.conditions.emissivity) && (
          <Text variant="label" colour="warn">
            {t('instrument.unreliable')}
          </Text>
        )}
        <Icon icon={ChevronRight} colour="accent" size={16} />
      </View>
      <View style={styles.readings}>
        <LabelledReading label={t('instrument.min')} reading={statistics?.min.reading} colour="cold" />
        <LabelledReading label={t('instrument.avg')} reading={statistics?.avg} colour="text" />
        <LabelledReading label={t('instrument.max')} reading={statistics?.max.reading} colour="hot" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: size.target, paddingLeft: space.m, paddingVertical: 2 },
  readings: { flexDirection: 'row' },
});
