import Crosshair from 'lucide-react-native/icons/crosshair';
import Slash from 'lucide-react-native/icons/slash';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLiveScene } from '../../../hooks/useLiveScene';
import { REGION_IDS, REGION_TYPES } from '../../../utils/thermal/Region';
import { layout } from '../../theme/layout';
import { colours, space } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { GuideButton } from '../../ui/GuideButton';
import { Note } from '../../ui/Note';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { StatisticsRow } from '../StatisticsRow';
import type { SheetProps } from './SheetProps';

const ICONS = { spot: Crosshair, line: Slash, box: SquareDashed };

export function MeasureSheet({ instrument, openSheet, onClose }: SheetProps): ReactNode {
  const { t } = useFormatter();
  const { setup, locked } = useStore(instrument);
  const scene = useLiveScene(instrument);

  const shapes = REGION_TYPES.map((type) => {
    const regionCount = setup.regions.filter((region) => region.type === type).length;
    const maxCount = REGION_IDS[type].length;
    return (
      <View key={type} style={layout.fill}>
        <Button
          stacked
          icon={ICONS[type]}
          label={`${t(`instrument.shapes.${type}`)} ${regionCount}/${maxCount}`}
          disabled={locked || regionCount === maxCount}
          onPress={() => {
            instrument.setTool(type);
            onClose();
          }}
        />
      </View>
    );
  });

  return (
    <Sheet
      title={t('instrument.measure.title')}
      action={<GuideButton page="measuring" />}
      footer={shapes}
      onClose={onClose}
    >
      {locked && <Note>{t('instrument.locked')}</Note>}
      {!scene && <Note>{t('instrument.waiting')}</Note>}
      {scene && setup.regions.length > 0 && <Text variant="label">{t('instrument.measure.hint')}</Text>}
      {scene?.measurement.regions.map((statistics) => (
        <Touchable
          key={statistics.region.id}
          style={styles.entry}
          onPress={() => {
            instrument.selectRegion(statistics.region.id);
            openSheet({ name: 'region', regionId: statistics.region.id });
          }}
        >
          <StatisticsRow scene={scene} statistics={statistics} />
        </Touchable>
      ))}
      {scene && <StatisticsRow scene={scene} statistics={null} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: space.l, borderBottomWidth: 1, borderColor: colours.raised },
});
