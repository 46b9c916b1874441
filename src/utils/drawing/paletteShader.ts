import { Skia, TileMode, type SkShader } from '@shopify/react-native-skia';
import { PALETTES, type PaletteName } from '../imaging/palettes';

const shaders: Partial<Record<PaletteName, SkShader>> = {};

/** Coldest at x = 0 and hottest at x = 1. Picture and colour bar share it, so they cannot disagree. */
export function paletteShader(name: PaletteName): SkShader {
  return (shaders[name] ??= Skia.Shader.MakeLinearGradient(
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    PALETTES[name].map((colour) => Skia.Color(colour)),
    null,
    TileMode.Clamp,
  ));
}
