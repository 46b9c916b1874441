import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/useFormatter';
import type { TrueTemperature } from '../../../utils/thermal/onSite';
import { MODEL_RANGE } from '../../../utils/thermal/radiance';
import { regionTitle } from '../../../utils/thermal/Region';
import { Button } from '../../ui/Button';
import { RadioGroup } from '../../ui/RadioGroup';
import { GuideButton } from '../../ui/GuideButton';
import { Note } from '../../ui/Note';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { TemperatureField } from '../../ui/TemperatureField';
import { Text } from '../../ui/Text';
import { EmissivityResult } from '../EmissivityResult';
import { ReflectedField } from '../ReflectedField';
import type { SheetProps } from './SheetProps';

const THERMOMETER = 'thermometer';

export function FindEmissivitySheet(props: SheetProps & { regionId: string | null }): ReactNode {
  const { instrument, regionId, onClose, closeAll } = props;
  const { t } = useFormatter();
  const regions = useStore(instrument, ({ setup }) => setup.regions);
  const [confirmed, setConfirmed] = useState(false);
  const [surfaceId, setSurfaceId] = useState(regionId ?? (regions.length === 1 ? regions[0].id : null));
  const [source, setSource] = useState<string | null>(regions.length === 1 ? THERMOMETER : null);
  const [contactC, setContactC] = useState<number | null>(null);

  const [editingContact, setEditingContact] = useState(false);

  const titles = Object.fromEntries(regions.map((region) => [region.id, regionTitle(region)]));
  const others = regions.filter(({ id }) => id !== surfaceId);
  const surface = regions.find(({ id }) => id === surfaceId);
  const tape = others.find(({ id }) => id === source);
  function getTrueTemperature(): TrueTemperature | null {
    if (tape) return { tape };
    return source === THERMOMETER && contactC !== null && !editingContact ? { contactC } : null;
  }

  function commitContactTemperature(celsius: number): void {
    setContactC(celsius);
    setEditingContact(false);
  }

  const trueTemperature = getTrueTemperature();
  const sheetProps = {
    title: t('instrument.find.title'),
    action: <GuideButton page="emissivity" />,
    onClose,
  };

  if (regions.length === 0) {
    const addBox = (): void => {
      instrument.setTool('box');
      closeAll();
    };
    return (
      <Sheet
        {...sheetProps}
        footer={
          <Button
            fill
            kind="primary"
            icon={SquareDashed}
            label={t('instrument.find.addBox')}
            onPress={addBox}
          />
        }
      >
        <Text>{t('instrument.find.needsRegion')}</Text>
      </Sheet>
    );
  }

  const nextStep = !confirmed ? 'reflected' : !surface ? 'surface' : 'trueTemperature';
  const footer =
    confirmed && surface && trueTemperature ? (
      <EmissivityResult
        instrument={instrument}
        surface={surface}
        trueTemperature={trueTemperature}
        onApplied={closeAll}
      />
    ) : (
      <Text colour="accent">{t(`instrument.find.next.${nextStep}`)}</Text>
    );

  return (
    <Sheet height="full" {...sheetProps} footer={footer}>
      <ReflectedField
        instrument={instrument}
        onEdit={() => setConfirmed(false)}
        onSet={() => setConfirmed(true)}
      />
      <SwitchRow
        title={t('instrument.find.confirm')}
        detail={t('instrument.find.whyConfirm')}
        value={confirmed}
        onChange={setConfirmed}
      />
      <RadioGroup
        label={t('instrument.find.surface')}
        options={Object.keys(titles)}
        getLabel={(id) => titles[id]}
        value={surfaceId}
        onChange={setSurfaceId}
      />
      <RadioGroup
        label={t('instrument.find.source')}
        options={[...others.map(({ id }) => id), THERMOMETER]}
        getLabel={(id) =>
          id === THERMOMETER
            ? t('instrument.find.thermometer')
            : t('instrument.find.tape', { region: titles[id] })
        }
        value={source}
        onChange={setSource}
      />
      {source === THERMOMETER && (
        <TemperatureField
          label={t('instrument.find.contact')}
          value={contactC}
          limits={MODEL_RANGE}
          onEdit={() => setEditingContact(true)}
          onChange={commitContactTemperature}
        />
      )}
      {others.length === 0 && <Note>{t('instrument.find.orTape')}</Note>}
    </Sheet>
  );
}
