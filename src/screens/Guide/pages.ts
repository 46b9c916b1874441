import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import FileText from 'lucide-react-native/icons/file-text';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Usb from 'lucide-react-native/icons/usb';
import type { ComponentType } from 'react';
import type { TopicName } from '../../utils/guide/formatTopic';
import type { Routes } from '../routes';
import { AimFigure } from './figures/AimFigure';
import { CompareFigure } from './figures/CompareFigure';
import { FoilFigure } from './figures/FoilFigure';
import { GlassFigure } from './figures/GlassFigure';
import { MarkersFigure } from './figures/MarkersFigure';
import { PipeFigure } from './figures/PipeFigure';
import { PlugFigure } from './figures/PlugFigure';
import { ReportFigure } from './figures/ReportFigure';
import { SendFigure } from './figures/SendFigure';
import { SurfacesFigure } from './figures/SurfacesFigure';

type PageName = Routes['GuidePage']['page'];

interface Page {
  readonly icon: LucideIcon;
  readonly topics: readonly TopicName[];
}

export const PAGES: Record<PageName, Page> = {
  connecting: { icon: Usb, topics: ['plug', 'warmUp', 'trouble', 'cameras'] },
  measuring: {
    icon: Crosshair,
    topics: ['markers', 'aim', 'conditions', 'compare', 'timing', 'trust', 'range'],
  },
  emissivity: { icon: Thermometer, topics: ['surfaces', 'metal', 'tape', 'foil', 'find', 'glass'] },
  reports: { icon: FileText, topics: ['capture', 'build', 'send'] },
};

/** In reading order. */
export const PAGE_NAMES = Object.keys(PAGES) as PageName[];

export const FIGURES: Partial<Record<TopicName, ComponentType>> = {
  plug: PlugFigure,
  markers: MarkersFigure,
  aim: AimFigure,
  compare: CompareFigure,
  surfaces: SurfacesFigure,
  metal: PipeFigure,
  foil: FoilFigure,
  glass: GlassFigure,
  build: ReportFigure,
  send: SendFigure,
};
