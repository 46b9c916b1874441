import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { loadData, Skia } from '@shopify/react-native-skia';
import { loadAsync } from 'expo-font';
import type { ComponentType, ReactNode } from 'react';
import { fonts } from './src/components/theme/tokens';
import { AppFrame } from './src/components/ui/AppFrame';
import { Notices } from './src/components/ui/Notices';
import { StartupScreen } from './src/components/ui/StartupScreen';
import { useAsyncValue } from './src/hooks/useAsyncValue';
import { PainterContext } from './src/hooks/useScenePicture';
import { StoresContext } from './src/hooks/useStores';
import { Navigator } from './src/screens/Navigator';
import { createStores, type Stores } from './src/store/createStores';
import { createPainter, type Painter } from './src/utils/drawing/Painter';
import type { Services } from './src/utils/ports/Services';

interface AppContext {
  readonly painter: Painter;
  readonly stores: Stores;
}

async function initializeApp(services: Services): Promise<AppContext> {
  const [typeface] = await Promise.all([
    loadData(IBMPlexSans_600SemiBold, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)),
    loadAsync({
      [fonts.regular]: IBMPlexSans_400Regular,
      [fonts.medium]: IBMPlexSans_500Medium,
      [fonts.semiBold]: IBMPlexSans_600SemiBold,
    }),
  ]);
  if (!typeface) throw new Error('Skia failed to load the typeface IBMPlexSans_600SemiBold');
  const painter = createPainter(typeface);
  return { painter, stores: await createStores(services, painter) };
}

/** Returns the root component for `services`. */
export function createApp(services: Services): ComponentType {
  let initialization: Promise<AppContext> | null = null;

  /** Android remounts the root when it recreates the activity, and the stores must survive that. */
  function initializeOnce(): Promise<AppContext> {
    initialization ??= initializeApp(services).catch((error: unknown) => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  return function App(): ReactNode {
    const app = useAsyncValue(initializeOnce);
    if (app.status !== 'ready') return <StartupScreen state={app} languages={services.phone.languages()} />;
    return (
      <StoresContext value={app.value.stores}>
        <PainterContext value={app.value.painter}>
          <AppFrame>
            <Navigator />
            <Notices />
          </AppFrame>
        </PainterContext>
      </StoresContext>
    );
  };
}
