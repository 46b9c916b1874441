import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import { PALETTES, type PaletteName } from '../imaging/palettes';
import { disposing } from './disposing';
import { lazily } from './lazily';
import { textureOf } from './textureOf';

const LEVELS = 256;

function coloursOf(name: PaletteName): Uint8Array {
  const stops = PALETTES[name].map((colour) => Skia.Color(colour));
  return Uint8Array.from({ length: 4 * LEVELS }, (_, index) => {
    const place = ((index >> 2) * (stops.length - 1)) / (LEVELS - 1);
    const [from, to] = [stops[Math.floor(place)][index % 4], stops[Math.ceil(place)][index % 4]];
    return Math.round(255 * (from + (to - from) * (place % 1)));
  });
}

/** Coldest at x = 0 and hottest at x = 1. Picture and colour bar share it, so they cannot disagree. */
export const paletteShader = lazily((name: PaletteName) =>
  disposing((borrow) => {
    const texture = textureOf(coloursOf(name), { width: LEVELS, height: 1 }, borrow);
    const toUnit = Skia.Matrix([1 / (LEVELS - 1), 0, -0.5 / (LEVELS - 1), 0, 1, 0, 0, 0, 1]);
    return texture.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
      toUnit,
    );
  }),
);
