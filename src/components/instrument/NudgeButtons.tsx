import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import type { Point } from '../../utils/imaging/viewport';
import { IconButton } from '../ui/IconButton';

const DIRECTIONS = [
  { name: 'left', icon: ArrowLeft, x: -1, y: 0 },
  { name: 'up', icon: ArrowUp, x: 0, y: -1 },
  { name: 'down', icon: ArrowDown, x: 0, y: 1 },
  { name: 'right', icon: ArrowRight, x: 1, y: 0 },
] as const;

/** Four arrow buttons. `onNudge` receives a unit vector in screen coordinates. */
export function NudgeButtons({ onNudge }: { onNudge: (direction: Point) => void }): ReactNode {
  const { t } = useFormatter();
  return DIRECTIONS.map(({ name, icon, x, y }) => (
    <IconButton
      key={name}
      icon={icon}
      label={t(`instrument.nudge.${name}`)}
      onPress={() => onNudge({ x, y })}
    />
  ));
}
