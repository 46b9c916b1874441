import type { Instrument } from '../../../store/instrument';
import type { ReadoutName } from '../Readouts';

export type SheetRoute =
  | { readonly name: 'conditions' | 'measure' | 'palette' | 'image' | 'alignment' | 'textSize' }
  | { readonly name: 'reading'; readonly readout: ReadoutName }
  | { readonly name: 'region'; readonly regionId: string }
  | { readonly name: 'materials' | 'findEmissivity'; readonly regionId: string | null };

export interface SheetProps {
  instrument: Instrument;
  /** Pushes `route` onto the sheet stack. */
  openSheet: (route: SheetRoute) => void;
  onClose: () => void;
  closeAll: () => void;
}
