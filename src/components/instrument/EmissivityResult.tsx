import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveScene } from '../../hooks/useLiveScene';
import type { Instrument } from '../../store/instrument';
import { CONDITION_LIMITS, isReliable } from '../../utils/thermal/Conditions';
import { findEmissivity, LEAST_CONTRAST_K, type TrueTemperature } from '../../utils/thermal/onSite';
import type { Region } from '../../utils/thermal/Region';
import { layout } from '../theme/layout';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { Text } from '../ui/Text';

interface Props {
  instrument: Instrument;
  surface: Region;
  trueTemperature: TrueTemperature;
  onApplied: () => void;
}

/** Shows the solved emissivity with buttons to apply it, or the reason why it has no solution. */
export function EmissivityResult({ instrument, surface, trueTemperature, onApplied }: Props): ReactNode {
  const { t, number, difference } = useFormatter();
  const scene = useLiveScene(instrument);
  const solution = scene && findEmissivity(scene.frame, scene.thermometer, surface, trueTemperature);

  if (!solution || 'refusal' in solution) {
    const { min, max } = CONDITION_LIMITS.emissivity;
    const messageValues = {
      contrast: difference(LEAST_CONTRAST_K),
      min: number(min, 2),
      max: number(max, 2),
    };
    return (
      <View style={layout.fill}>
        <Note tone="warn">
          {solution
            ? t(`instrument.find.refusals.${solution.refusal}`, messageValues)
            : t('instrument.waiting')}
        </Note>
      </View>
    );
  }

  const { emissivity } = solution;
  function applyEmissivity(target: 'picture' | 'region'): void {
    if (target === 'picture') instrument.setConditions({ emissivity });
    instrument.putRegion({ ...surface, emissivity: target === 'region' ? emissivity : null });
    instrument.selectRegion(surface.id);
    onApplied();
  }

  return (
    <View style={[layout.fill, layout.stack]}>
      <View style={layout.row}>
        <Text testID="found-emissivity" variant="title">{`ε ${number(emissivity, 2)}`}</Text>
        {!isReliable(emissivity) && (
          <Text variant="label" colour="warn" style={layout.fill}>
            {t('materials.unreliable')}
          </Text>
        )}
      </View>
      <View style={layout.row}>
        <Button fill label={t('instrument.find.applyToPicture')} onPress={() => applyEmissivity('picture')} />
        <Button
          fill
          kind="primary"
          label={t('instrument.find.applyTo', { id: surface.id })}
          onPress={() => applyEmissivity('region')}
        />
      </View>
    </View>
  );
}
