import BrickWall from 'lucide-react-native/icons/brick-wall';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { layout } from '../theme/layout';
import { Button } from '../ui/Button';
import type { SheetProps } from './sheets/SheetProps';

interface Props extends Pick<SheetProps, 'openSheet'> {
  /** Null targets the whole frame. */
  regionId: string | null;
  disabled: boolean;
}

/** Buttons that open the material list and the emissivity solver. */
export function EmissivityHelp({ openSheet, regionId, disabled }: Props): ReactNode {
  const { t } = useFormatter();
  return (
    <View style={layout.wrap}>
      <Button
        fill
        icon={BrickWall}
        label={t('materials.title')}
        disabled={disabled}
        onPress={() => openSheet({ name: 'materials', regionId })}
      />
      <Button
        fill
        icon={ScanSearch}
        label={t('instrument.find.title')}
        disabled={disabled}
        onPress={() => openSheet({ name: 'findEmissivity', regionId })}
      />
    </View>
  );
}
