import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { PALETTE_NAMES, PALETTES, type PaletteName } from '../../utils/imaging/palettes';
import { layout } from '../theme/layout';
import { colours, radius, size, space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function PalettePicker({
  value,
  onChange,
}: {
  value: PaletteName;
  onChange: (palette: PaletteName) => void;
}): ReactNode {
  const { t } = useFormatter();
  return (
    <View role="radiogroup" aria-label={t('instrument.palette.title')} style={layout.wrap}>
      {PALETTE_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.palette, name === value && styles.selected]}
        >
          <LinearGradient colors={PALETTES[name]} start={[0, 0]} end={[1, 0]} style={styles.colours} />
          <Text variant="label" colour={name === value ? 'canvas' : 'text'} centred>
            {t(`instrument.palette.names.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: size.target,
    gap: 6,
    paddingVertical: space.s,
    borderRadius: radius.control,
    backgroundColor: colours.raised,
  },
  selected: { backgroundColor: colours.accent },
  colours: { height: 20, marginHorizontal: space.s, borderRadius: radius.plate },
});
