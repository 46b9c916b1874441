import { useState, type ComponentProps, type ReactNode } from 'react';
import type { Instrument } from '../../store/instrument';
import { Screen } from '../ui/Screen';
import { ConditionsBar } from './ConditionsBar';
import { Readouts } from './Readouts';
import { RegionBar } from './RegionBar';
import { InstrumentSheet } from './sheets/InstrumentSheet';
import type { SheetRoute } from './sheets/SheetProps';
import { ThermalPicture } from './ThermalPicture';
import { Toolbar } from './Toolbar';

interface Props extends ComponentProps<typeof Screen> {
  instrument: Instrument;
  pictureOverlay?: ReactNode;
}

/** The layout shared by Live View and the Editor. `children` render below the toolbar. */
export function InstrumentScreen({
  instrument,
  pictureOverlay,
  overlay,
  children,
  ...screen
}: Props): ReactNode {
  const [sheets, setSheets] = useState<readonly SheetRoute[]>([]);
  const openSheet = (route: SheetRoute): void => setSheets((stack) => [route, ...stack]);
  const sheet = sheets.length > 0 && (
    <InstrumentSheet
      route={sheets[0]}
      instrument={instrument}
      openSheet={openSheet}
      onClose={() => setSheets(sheets.slice(1))}
      closeAll={() => setSheets([])}
    />
  );
  return (
    <Screen {...screen} overlay={sheet || overlay}>
      <Readouts instrument={instrument} onPress={(readout) => openSheet({ name: 'reading', readout })} />
      {/* On Android, Gesture Handler passes touches through a sheet's transparent backdrop. */}
      <ThermalPicture editable={!sheet && !overlay} instrument={instrument}>
        {pictureOverlay}
        <RegionBar instrument={instrument} onOpen={(regionId) => openSheet({ name: 'region', regionId })} />
      </ThermalPicture>
      <ConditionsBar instrument={instrument} onPress={() => openSheet({ name: 'conditions' })} />
      <Toolbar instrument={instrument} openSheet={openSheet} />
      {children}
    </Screen>
  );
}
