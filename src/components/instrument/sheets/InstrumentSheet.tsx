import type { ReactNode } from 'react';
import { AlignmentSheet } from './AlignmentSheet';
import { ConditionsSheet } from './ConditionsSheet';
import { FindEmissivitySheet } from './FindEmissivitySheet';
import { ImageSheet } from './ImageSheet';
import { MaterialsSheet } from './MaterialsSheet';
import { MeasureSheet } from './MeasureSheet';
import { PaletteSheet } from './PaletteSheet';
import { ReadingSheet } from './ReadingSheet';
import { RegionSheet } from './RegionSheet';
import type { SheetProps, SheetRoute } from './SheetProps';
import { TextSizeSheet } from './TextSizeSheet';

export function InstrumentSheet({ route, ...props }: SheetProps & { route: SheetRoute }): ReactNode {
  switch (route.name) {
    case 'conditions':
      return <ConditionsSheet {...props} />;
    case 'measure':
      return <MeasureSheet {...props} />;
    case 'palette':
      return <PaletteSheet {...props} />;
    case 'image':
      return <ImageSheet {...props} />;
    case 'alignment':
      return <AlignmentSheet {...props} />;
    case 'textSize':
      return <TextSizeSheet {...props} />;
    case 'reading':
      return <ReadingSheet {...props} readout={route.readout} />;
    case 'region':
      return <RegionSheet {...props} regionId={route.regionId} />;
    case 'materials':
      return <MaterialsSheet {...props} regionId={route.regionId} />;
    case 'findEmissivity':
      return <FindEmissivitySheet {...props} regionId={route.regionId} />;
  }
}
