import { MARKER_COLOURS } from '../../utils/imaging/markerColours';

export const colours = {
  ...MARKER_COLOURS,
  surface: '#15191D',
  raised: '#232930',
  muted: '#B4BEC7',
  outline: '#76828D',
  danger: '#FF6B70',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;
export type Colour = keyof typeof colours;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { plate: 4, control: 10, sheet: 20 } as const;
/** `target` is the touch target for gloved use; `chip` is the minimum touch target. */
export const size = { target: 56, chip: 48, shutter: 76, readouts: 72, icon: 24 } as const;
export const MOTION_MS = 150;

export const fonts = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semiBold: 'IBMPlexSans_600SemiBold',
} as const;

export const typography = {
  reading: { fontFamily: fonts.semiBold, fontSize: 36, lineHeight: 40 },
  title: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 16 },
} as const;
