import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLiveScene } from '../../../hooks/useLiveScene';
import { REGION_NAME_MAX_LENGTH } from '../../../utils/thermal/Region';
import { Note } from '../../ui/Note';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { Histogram, Profile } from '../Distribution';
import { EmissivityField } from '../EmissivityField';
import { EmissivityHelp } from '../EmissivityHelp';
import { StatisticsRow } from '../StatisticsRow';
import { UncertaintyDetails } from '../UncertaintyDetails';
import type { SheetProps } from './SheetProps';

export function RegionSheet({
  instrument,
  regionId,
  openSheet,
  onClose,
}: SheetProps & { regionId: string }): ReactNode {
  const { t, number } = useFormatter();
  const { setup, locked } = useStore(instrument);
  const scene = useLiveScene(instrument);
  const region = setup.regions.find(({ id }) => id === regionId);
  const statistics = scene?.measurement.regions.find((each) => each.region.id === regionId);
  if (!region) return null;
  const pictureEmissivity = setup.conditions.emissivity;

  /** The field commits pending input on unmount, which must not undo switching the override off. */
  function updateOverride(emissivity: number): void {
    const currentRegion = instrument.getState().setup.regions.find(({ id }) => id === regionId);
    if (currentRegion?.emissivity !== null) instrument.setEmissivity(regionId, emissivity);
  }

  return (
    <Sheet height="full" title={`${t(`instrument.shapes.${region.type}`)} ${region.id}`} onClose={onClose}>
      {scene && statistics ? (
        <>
          <StatisticsRow scene={scene} statistics={statistics} />
          {region.type === 'line' && <Profile image={scene.frame} statistics={statistics} />}
          {region.type === 'box' && <Histogram image={scene.frame} statistics={statistics} />}
        </>
      ) : (
        <Note>{t('instrument.waiting')}</Note>
      )}
      {locked && <Note>{t('instrument.locked')}</Note>}
      <TextField
        label={t('instrument.region.name')}
        value={region.name}
        maxLength={REGION_NAME_MAX_LENGTH}
        readOnly={locked}
        onChangeText={(name) => instrument.putRegion({ ...region, name })}
      />
      <View>
        <SwitchRow
          title={t('instrument.region.reference')}
          detail={t('instrument.region.referenceHint')}
          value={setup.referenceId === regionId}
          disabled={locked}
          onChange={(enabled) => instrument.setReference(enabled ? regionId : null)}
        />
        <SwitchRow
          title={t('instrument.region.ownEmissivity')}
          detail={t('instrument.region.followsPicture', { emissivity: number(pictureEmissivity, 2) })}
          value={region.emissivity !== null}
          disabled={locked}
          onChange={(enabled) =>
            instrument.putRegion({ ...region, emissivity: enabled ? pictureEmissivity : null })
          }
        />
        {region.emissivity !== null && (
          <EmissivityField
            label={t('instrument.conditions.emissivity')}
            value={region.emissivity}
            disabled={locked}
            onChange={updateOverride}
          />
        )}
        <EmissivityHelp openSheet={openSheet} regionId={regionId} disabled={locked} />
      </View>
      {statistics && (
        <UncertaintyDetails
          reading={statistics.avg.kind === 'outOfRange' ? statistics.avg : statistics.max.reading}
          thermometer={statistics.thermometer}
        />
      )}
    </Sheet>
  );
}
