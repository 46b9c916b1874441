export const PALETTE_NAMES = ['iron', 'rainbow', 'whiteHot', 'blackHot', 'lava', 'arctic'] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

/** Evenly spaced colours from coldest to hottest. */
export const PALETTES: Record<PaletteName, readonly [string, string, ...string[]]> = {
  iron: ['#05021a', '#2b0a78', '#7a0b96', '#bb238a', '#e24f3c', '#f5860a', '#fdbb12', '#ffe75e', '#fffdf0'],
  rainbow: [
    '#0b0650',
    '#1238d4',
    '#0d9ee8',
    '#14c46c',
    '#b9e016',
    '#fdc60c',
    '#f7700f',
    '#e01a24',
    '#ffe3e3',
  ],
  whiteHot: ['#000000', '#ffffff'],
  blackHot: ['#ffffff', '#000000'],
  lava: ['#000000', '#3d0810', '#8f1014', '#dc3410', '#fb8412', '#ffd24a', '#ffffff'],
  arctic: ['#040b3c', '#0d3fb0', '#2b9be6', '#a8dcec', '#f2d77a', '#f59b1c', '#fff6d8'],
};

/** Stripes for pixels without a temperature. No palette comes near any of these, so even one pixel shows. */
export const OUT_OF_RANGE_STRIPES = {
  above: ['#ff00ff', '#ff8cff'],
  below: ['#00ffff', '#00705a'],
} as const;
