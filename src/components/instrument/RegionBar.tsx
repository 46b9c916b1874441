import Check from 'lucide-react-native/icons/check';
import Move from 'lucide-react-native/icons/move';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import type { Instrument } from '../../store/instrument';
import { isAtBottom, nudgeRegion } from '../../utils/imaging/regionOnScreen';
import { colours } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { NudgeButtons } from './NudgeButtons';
import { RegionSummary } from './RegionSummary';

interface Props {
  instrument: Instrument;
  onOpen: (regionId: string) => void;
}

/** Readings and controls of the selected region. Docks at the top if it would cover the region. */
export function RegionBar({ instrument, onOpen }: Props): ReactNode {
  const { t } = useFormatter();
  const { setup, selectedId, readoutScene, locked } = useStore(instrument);
  const [nudgingId, setNudgingId] = useState<string | null>(null);
  const region = setup.regions.find(({ id }) => id === selectedId);
  if (!region || !readoutScene) return null;

  return (
    <View style={[styles.bar, isAtBottom(region, readoutScene) ? styles.top : styles.bottom]}>
      {nudgingId === region.id && !locked ? (
        <>
          <NudgeButtons
            onNudge={(direction) => instrument.putRegion(nudgeRegion(region, direction, readoutScene))}
          />
          <IconButton
            icon={Check}
            colour="accent"
            label={t('common.done')}
            onPress={() => setNudgingId(null)}
          />
        </>
      ) : (
        <>
          <RegionSummary instrument={instrument} region={region} onPress={() => onOpen(region.id)} />
          <IconButton
            icon={Move}
            label={t('instrument.nudge.title')}
            disabled={locked}
            onPress={() => setNudgingId(region.id)}
          />
          <IconButton
            icon={Trash}
            colour="danger"
            label={t('instrument.region.delete', { id: region.id })}
            disabled={locked}
            onPress={() => instrument.removeRegion(region.id)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    backgroundColor: colours.surface,
  },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
