import Lock from 'lucide-react-native/icons/lock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import type { Instrument } from '../../store/instrument';
import { isReliable } from '../../utils/thermal/Conditions';
import { layout } from '../theme/layout';
import { colours, radius, size, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A permanent summary of the conditions, since every reading depends on them. */
export function ConditionsBar({
  instrument,
  onPress,
}: {
  instrument: Instrument;
  onPress: () => void;
}): ReactNode {
  const { t, number, quantity, temperature } = useFormatter();
  const { emissivity, distanceM, reflectedTempC } = useStore(instrument, ({ setup }) => setup.conditions);
  const locked = useStore(instrument, (state) => state.locked);
  const summary = t('instrument.conditions.summary', {
    emissivity: number(emissivity, 2),
    distance: quantity(distanceM, 1, 'm'),
    reflected: temperature(reflectedTempC),
  });
  return (
    <Touchable
      aria-label={`${t('instrument.conditions.title')}: ${summary}`}
      onPress={onPress}
      style={[layout.row, styles.bar]}
    >
      <View style={layout.fill}>
        <Text variant="strong">{summary}</Text>
        {!isReliable(emissivity) && (
          <Text variant="label" colour="warn">
            {t('materials.unreliable')}
          </Text>
        )}
        {locked && <Text variant="label">{t('instrument.lockedShort')}</Text>}
      </View>
      <Icon icon={locked ? Lock : SlidersHorizontal} colour="muted" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.target,
    marginHorizontal: space.s,
    marginTop: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    backgroundColor: colours.raised,
  },
});
