/** The colours of whatever is drawn over the picture. */
export const MARKER_COLOURS = {
  canvas: '#0A0C0E',
  text: '#F5F7F8',
  accent: '#5CE6C4',
  hot: '#FF9C85',
  cold: '#86C5FF',
  warn: '#FFD24D',
  plate: '#000000CC',
} as const;

export type MarkerColour = keyof typeof MARKER_COLOURS;
