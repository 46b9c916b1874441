import { Skia } from '@shopify/react-native-skia';
import { made } from './disposing';
import { lazily } from './lazily';

export const compiled = lazily((sksl: string) => made(Skia.RuntimeEffect.Make(sksl)));
