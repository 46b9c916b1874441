import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStores } from '../../../hooks/useStores';
import { searchMaterials } from '../../../utils/i18n/searchMaterials';
import { isReliable } from '../../../utils/thermal/Conditions';
import { needsTape, type Material } from '../../../utils/thermal/materials';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Note } from '../../ui/Note';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { SheetProps } from './SheetProps';

function MaterialRow({
  material,
  onPick,
}: {
  material: Material;
  onPick: (emissivity: number) => void;
}): ReactNode {
  const { notices } = useStores();
  const { t, number } = useFormatter();
  const { id, emissivity, low, high } = material;
  const title = t(`materials.names.${id}`);
  if (needsTape(material)) {
    const advice = t('materials.useTape');
    return (
      <ListRow
        title={title}
        detail={advice}
        detailColour="warn"
        trailing={<Icon icon={TriangleAlert} colour="warn" />}
        onPress={() => notices.showWarning(() => advice)}
      />
    );
  }
  const reliable = isReliable(emissivity);
  const remarks = [
    low < high && t('materials.spread', { low: number(low, 2), high: number(high, 2) }),
    !reliable && t('materials.unreliable'),
  ];
  return (
    <ListRow
      title={title}
      detail={remarks.filter(Boolean).join('\n')}
      detailColour={reliable ? 'muted' : 'warn'}
      trailing={<Text variant="strong">{number(emissivity, 2)}</Text>}
      onPress={() => onPick(emissivity)}
    />
  );
}

export function MaterialsSheet({
  instrument,
  regionId,
  onClose,
}: SheetProps & { regionId: string | null }): ReactNode {
  const { t } = useFormatter();
  const [query, setQuery] = useState('');
  const sections = searchMaterials(query, t);

  function selectEmissivity(emissivity: number): void {
    instrument.setEmissivity(regionId, emissivity);
    onClose();
  }

  return (
    <Sheet height="full" title={t('materials.title')} onClose={onClose}>
      <TextField
        label={t('materials.search')}
        value={query}
        onChangeText={setQuery}
        maxLength={60}
        autoCorrect={false}
        returnKeyType="search"
      />
      {sections.length === 0 && <Note>{t('materials.noMatch')}</Note>}
      {sections.map(({ group, materials }) => (
        <View key={group}>
          <Text role="heading" variant="label" colour="accent">
            {t(`materials.groups.${group}`)}
          </Text>
          {materials.map((material) => (
            <MaterialRow key={material.id} material={material} onPick={selectEmissivity} />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
