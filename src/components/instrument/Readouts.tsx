import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveScene } from '../../hooks/useLiveScene';
import type { Instrument } from '../../store/instrument';
import type { Scene } from '../../utils/imaging/Scene';
import { isReliable } from '../../utils/thermal/Conditions';
import type { Reading } from '../../utils/thermal/Reading';
import { uncertaintyOf } from '../../utils/thermal/uncertainty';
import { layout } from '../theme/layout';
import { size, space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Triangle } from './Triangle';

const READOUTS = ['min', 'centre', 'max'] as const;
export type ReadoutName = (typeof READOUTS)[number];

const COLOURS = { min: 'cold', centre: 'text', max: 'hot' } as const;
export const NO_VALUE_TEXT = '– –';

export function getReading(name: ReadoutName, { measurement }: Scene): Reading {
  return (name === 'centre' ? measurement.centre : measurement.frame[name]).reading;
}

interface ReadoutValueProps {
  name: ReadoutName;
  reading: Reading | null;
  variant: 'reading' | 'title';
}

function ReadoutValue({ name, reading, variant }: ReadoutValueProps): ReactNode {
  const format = useFormatter();
  const testID = `reading-${name}`;
  if (!reading)
    return (
      <Text testID={testID} variant={variant} colour="muted">
        {NO_VALUE_TEXT}
      </Text>
    );
  if (reading.kind === 'outOfRange') {
    return (
      <Text testID={testID} variant="strong" colour="warn" centred style={styles.outOfRange}>
        {format.reading(reading)}
      </Text>
    );
  }
  return (
    <Text testID={testID} variant={variant} colour={COLOURS[name]} numberOfLines={1} adjustsFontSizeToFit>
      {format.degrees(reading.celsius)}
      <Text variant={variant} colour="muted" style={styles.unit}>{`\u00a0${format.unitSymbol}`}</Text>
    </Text>
  );
}

interface Props {
  instrument: Instrument;
  onPress: (name: ReadoutName) => void;
  /** Stacks the readouts in a narrow column. */
  vertical?: boolean;
}

export function Readouts({ instrument, onPress, vertical }: Props): ReactNode {
  const { t, plusMinus } = useFormatter();
  const scene = useLiveScene(instrument);
  const uncertainty = scene && uncertaintyOf(getReading('centre', scene), scene.setup.conditions);
  return (
    <View style={vertical ? styles.column : styles.row}>
      {READOUTS.map((name) => (
        <Touchable
          key={name}
          onPress={() => onPress(name)}
          style={
            vertical
              ? [layout.centred, styles.columnItem]
              : [styles.readout, name === 'centre' && styles.centre]
          }
        >
          <View style={styles.label}>
            {name !== 'centre' && <Triangle end={name} />}
            <Text variant="label">{t(`instrument.${name}`)}</Text>
            {name === 'centre' && uncertainty && (
              <Text
                testID="uncertainty-centre"
                variant="label"
                colour={isReliable(scene.setup.conditions.emissivity) ? 'text' : 'warn'}
              >
                {plusMinus(uncertainty.totalK)}
              </Text>
            )}
          </View>
          <View style={[layout.centred, !vertical && styles.value]}>
            <ReadoutValue
              name={name}
              variant={name === 'centre' && !vertical ? 'reading' : 'title'}
              reading={scene && getReading(name, scene)}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: size.readouts },
  column: { flexDirection: 'column-reverse', justifyContent: 'center', width: 120, gap: space.xs },
  columnItem: { minHeight: size.chip },
  readout: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: space.s },
  centre: { flex: 1.4 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { minHeight: 40 },
  unit: { fontSize: 15 },
  outOfRange: { fontSize: 14, lineHeight: 18 },
});
