import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch whose touch target is the whole row. */
export function SwitchRow({ value, onChange, ...rest }: Props): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Icon icon={value ? ToggleRight : ToggleLeft} colour={value ? 'accent' : 'outline'} size={40} />
      }
      {...rest}
    />
  );
}
