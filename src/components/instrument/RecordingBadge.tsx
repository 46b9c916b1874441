import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';

const LOW_MINUTES = 5;
const MAX_DISPLAYED_MINUTES = 999;

export function RecordingBadge(): ReactNode {
  const { t, duration } = useFormatter();
  const running = useStore(useStores().recording, (state) => state.running);
  if (!running) return null;
  const { kind, elapsedMs, minutesLeft } = running;
  const minutes = minutesLeft > MAX_DISPLAYED_MINUTES ? `${MAX_DISPLAYED_MINUTES}+` : minutesLeft;
  return (
    <Plate>
      <Text
        role="timer"
        variant="strong"
        colour="danger"
      >{`${t(`album.kinds.${kind}`)} ${duration(elapsedMs)}`}</Text>
      <Text variant="label" colour={minutesLeft < LOW_MINUTES ? 'warn' : 'muted'}>
        {t('recording.spaceLeft', { minutes })}
      </Text>
    </Plate>
  );
}
