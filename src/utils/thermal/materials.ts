import { CONDITION_LIMITS } from './Conditions';

/**
 * Long-wave emissivities, with the spread between the tables of FLIR, Raytek, Testo, Trotec, iRed,
 * Rothenberger, Omega, Metrel, Metravi and Ideal.
 */
export const MATERIALS = {
  building: [
    { id: 'brick', emissivity: 0.93, low: 0.93, high: 0.96 },
    { id: 'plaster', emissivity: 0.93, low: 0.86, high: 0.95 },
    { id: 'plasterboard', emissivity: 0.9, low: 0.8, high: 0.95 },
    { id: 'mortar', emissivity: 0.9, low: 0.87, high: 0.93 },
    { id: 'concrete', emissivity: 0.95, low: 0.92, high: 0.97 },
    { id: 'ceramic', emissivity: 0.95, low: 0.9, high: 0.95 },
    { id: 'firedClay', emissivity: 0.91, low: 0.91, high: 0.91 },
    { id: 'marble', emissivity: 0.94, low: 0.9, high: 0.95 },
    { id: 'limestone', emissivity: 0.96, low: 0.95, high: 0.98 },
    { id: 'graniteRough', emissivity: 0.85, low: 0.77, high: 0.88 },
    { id: 'glassUncoated', emissivity: 0.85, low: 0.85, high: 0.97 },
    { id: 'wood', emissivity: 0.92, low: 0.9, high: 0.95 },
    { id: 'plywood', emissivity: 0.83, low: 0.83, high: 0.83 },
    { id: 'fibreboard', emissivity: 0.85, low: 0.85, high: 0.85 },
    { id: 'paper', emissivity: 0.95, low: 0.95, high: 0.97 },
    { id: 'roofingFelt', emissivity: 0.95, low: 0.93, high: 0.95 },
    { id: 'asbestosBoard', emissivity: 0.95, low: 0.95, high: 0.96 },
    { id: 'cloth', emissivity: 0.95, low: 0.95, high: 0.98 },
  ],
  coating: [
    { id: 'paint', emissivity: 0.94, low: 0.9, high: 0.96 },
    { id: 'mattBlackPaint', emissivity: 0.96, low: 0.96, high: 0.97 },
    { id: 'radiatorPaint', emissivity: 0.95, low: 0.95, high: 0.95 },
    { id: 'lacquer', emissivity: 0.93, low: 0.92, high: 0.94 },
    { id: 'aluminiumPaint', emissivity: 0.4, low: 0.4, high: 0.4 },
    { id: 'maskingTape', emissivity: 0.95, low: 0.92, high: 0.95 },
  ],
  electrical: [
    { id: 'vinylTape', emissivity: 0.96, low: 0.96, high: 0.97 },
    { id: 'opaquePlastic', emissivity: 0.94, low: 0.91, high: 0.95 },
    { id: 'rubber', emissivity: 0.95, low: 0.89, high: 0.95 },
    { id: 'porcelain', emissivity: 0.92, low: 0.92, high: 0.92 },
    { id: 'transformerPaint', emissivity: 0.94, low: 0.94, high: 0.94 },
    { id: 'copperTerminal', emissivity: 0.6, low: 0.6, high: 0.6 },
  ],
  metal: [
    { id: 'copperOxidised', emissivity: 0.65, low: 0.4, high: 0.8 },
    { id: 'copperPolished', emissivity: 0.03, low: 0.02, high: 0.03 },
    { id: 'aluminiumAnodised', emissivity: 0.95, low: 0.95, high: 0.97 },
    { id: 'aluminiumCast', emissivity: 0.46, low: 0.46, high: 0.46 },
    { id: 'aluminiumOxidised', emissivity: 0.3, low: 0.2, high: 0.4 },
    { id: 'aluminiumFoil', emissivity: 0.04, low: 0.02, high: 0.1 },
    { id: 'brassOxidised', emissivity: 0.5, low: 0.5, high: 0.61 },
    { id: 'brassPolished', emissivity: 0.03, low: 0.01, high: 0.05 },
    { id: 'steelOxidised', emissivity: 0.79, low: 0.74, high: 0.88 },
    { id: 'steelPolished', emissivity: 0.07, low: 0.07, high: 0.07 },
    { id: 'stainlessSteel', emissivity: 0.15, low: 0.14, high: 0.16 },
    { id: 'ironRusted', emissivity: 0.69, low: 0.5, high: 0.85 },
    { id: 'castIron', emissivity: 0.75, low: 0.6, high: 0.95 },
    { id: 'galvanisedSheet', emissivity: 0.23, low: 0.07, high: 0.28 },
    { id: 'galvanisedHeavily', emissivity: 0.85, low: 0.85, high: 0.85 },
    { id: 'leadOxidised', emissivity: 0.4, low: 0.2, high: 0.6 },
    { id: 'chrome', emissivity: 0.08, low: 0.02, high: 0.2 },
  ],
  outdoor: [
    { id: 'asphalt', emissivity: 0.95, low: 0.9, high: 0.98 },
    { id: 'soil', emissivity: 0.94, low: 0.9, high: 0.98 },
    { id: 'sand', emissivity: 0.9, low: 0.9, high: 0.9 },
    { id: 'gravel', emissivity: 0.95, low: 0.95, high: 0.95 },
    { id: 'water', emissivity: 0.96, low: 0.92, high: 0.96 },
    { id: 'ice', emissivity: 0.97, low: 0.96, high: 0.98 },
    { id: 'snow', emissivity: 0.9, low: 0.8, high: 0.9 },
    { id: 'humanSkin', emissivity: 0.98, low: 0.95, high: 0.98 },
  ],
} as const;

export type MaterialGroup = keyof typeof MATERIALS;
export type Material = (typeof MATERIALS)[MaterialGroup][number];

/** Such a surface is a mirror to the camera, and no setting makes it read right. */
export function needsTape({ emissivity }: Material): boolean {
  return emissivity < CONDITION_LIMITS.emissivity.min;
}
