import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { RecordingBanner } from '../components/instrument/RecordingBanner';
import { layout } from '../components/theme/layout';
import { colours } from '../components/theme/tokens';
import { useStores } from '../hooks/useStores';
import { AlbumScreen } from './Album/AlbumScreen';
import { AnalysisScreen } from './Analysis/AnalysisScreen';
import { CapturePickerScreen } from './CapturePicker/CapturePickerScreen';
import { ConnectScreen } from './Connect/ConnectScreen';
import { EditorScreen } from './Editor/EditorScreen';
import { GuidePageScreen } from './Guide/GuidePageScreen';
import { GuideScreen } from './Guide/GuideScreen';
import { LiveViewScreen } from './LiveView/LiveViewScreen';
import { PlaybackScreen } from './Playback/PlaybackScreen';
import { ReportBuilderScreen } from './ReportBuilder/ReportBuilderScreen';
import { ReportsScreen } from './Reports/ReportsScreen';
import type { Routes } from './routes';
import { SettingsScreen } from './Settings/SettingsScreen';
import { VideoScreen } from './Video/VideoScreen';

const Stack = createStackNavigator<Routes>();
const THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colours.canvas } };

const LIVE_ROUTES: readonly string[] = ['LiveView', 'Analysis'];

function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}): ReactElement {
  return (
    <>
      {!LIVE_ROUTES.includes(route.name) && <RecordingBanner />}
      {children}
    </>
  );
}

export function Navigator(): ReactNode {
  const connected = useStore(useStores().connection, ({ device }) => device !== null);
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, cardStyle: layout.fill }}
      >
        <Stack.Screen name="Connect" component={ConnectScreen} />
        {/* Disconnecting removes only these two routes from the navigation stack. */}
        {connected && (
          <>
            <Stack.Screen name="LiveView" component={LiveViewScreen} />
            <Stack.Screen name="Analysis" component={AnalysisScreen} />
          </>
        )}
        <Stack.Screen name="Album" component={AlbumScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Video" component={VideoScreen} />
        <Stack.Screen name="Playback" component={PlaybackScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} />
        <Stack.Screen
          name="CapturePicker"
          component={CapturePickerScreen}
          options={{ presentation: 'modal' }}
        />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="GuidePage" component={GuidePageScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
