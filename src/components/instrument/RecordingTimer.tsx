import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { Text } from '../ui/Text';

const LOW_MINUTES = 5;
const MAX_DISPLAYED_MINUTES = 999;

/** The elapsed time and remaining space of the running recording. */
export function RecordingTimer(): ReactNode {
  const { t, duration } = useFormatter();
  const running = useStore(useStores().recording, (state) => state.running);
  if (!running) return null;
  const { kind, elapsedMs, minutesLeft } = running;
  const minutes = minutesLeft > MAX_DISPLAYED_MINUTES ? `${MAX_DISPLAYED_MINUTES}+` : minutesLeft;
  return (
    <View>
      <Text
        role="timer"
        variant="strong"
        colour="danger"
      >{`${t(`album.kinds.${kind}`)} ${duration(elapsedMs)}`}</Text>
      <Text variant="label" colour={minutesLeft < LOW_MINUTES ? 'warn' : 'muted'}>
        {t('recording.spaceLeft', { minutes })}
      </Text>
    </View>
  );
}
