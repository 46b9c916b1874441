import { PALETTES } from '../../../../utils/imaging/palettes';

const [, cold, cool, mild, warm, hot, hotter, , hottest] = PALETTES.iron;

/** Colour stops of the default palette, so figures match Live View. */
export const heatColours = { cold, cool, mild, warm, hot, hotter, hottest };
