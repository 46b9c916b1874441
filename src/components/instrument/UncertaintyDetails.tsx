import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { isReliable, RELIABLE_EMISSIVITY } from '../../utils/thermal/Conditions';
import { MODEL_RANGE } from '../../utils/thermal/radiance';
import type { OutOfRange, Reading } from '../../utils/thermal/Reading';
import type { Thermometer } from '../../utils/thermal/Thermometer';
import { CAMERA_ACCURACY, UNCERTAINTY_CAUSES, uncertaintyOf } from '../../utils/thermal/uncertainty';
import { layout } from '../theme/layout';
import { Note } from '../ui/Note';
import { Text } from '../ui/Text';

interface Props<Kind> {
  reading: Kind;
  thermometer: Thermometer;
}

function OutOfRangeNote({
  reading: { side, cause },
  thermometer: { calibration },
}: Props<OutOfRange>): ReactNode {
  const { t, temperature } = useFormatter();
  const limits =
    cause === 'camera' ? [calibration.minC, calibration.maxC] : [MODEL_RANGE.min, MODEL_RANGE.max];
  const [min, max] = limits.map(temperature);
  return (
    <Note tone="warn">{t(`instrument.outOfRange.${cause === 'camera' ? side : cause}`, { min, max })}</Note>
  );
}

/** The uncertainty of `reading` by cause, with advice for the largest term. */
export function UncertaintyDetails({ reading, thermometer }: Props<Reading>): ReactNode {
  const { t, plusMinus, unitSymbol, difference, number } = useFormatter();
  if (reading.kind === 'outOfRange') return <OutOfRangeNote reading={reading} thermometer={thermometer} />;
  const uncertainty = uncertaintyOf(reading, thermometer.conditions);
  if (!uncertainty) return null;
  const { totalK, termsK, largest } = uncertainty;
  const formatUncertainty = (kelvin: number): string => `${plusMinus(kelvin)}\u00a0${unitSymbol}`;

  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          {t('instrument.trust.title')}
        </Text>
        <Text variant="strong">{formatUncertainty(totalK)}</Text>
      </View>
      {UNCERTAINTY_CAUSES.map((cause) => (
        <View key={cause} style={layout.row}>
          <Text colour="muted" style={layout.fill}>
            {t(`instrument.trust.causes.${cause}`)}
          </Text>
          <Text colour={cause === largest ? 'text' : 'muted'}>{formatUncertainty(termsK[cause])}</Text>
        </View>
      ))}
      <Note>{t(`instrument.trust.advice.${largest}`, { accuracy: difference(CAMERA_ACCURACY.kelvin) })}</Note>
      {!isReliable(thermometer.conditions.emissivity) && (
        <Note tone="warn">{t('instrument.trust.unreliable', { limit: number(RELIABLE_EMISSIVITY, 2) })}</Note>
      )}
    </View>
  );
}
