import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MenuProvider } from 'react-native-popup-menu';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { layout } from '../theme/layout';
import { colours } from '../theme/tokens';

/** Root providers, with insets for the system bars and the keyboard. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <SafeAreaView style={layout.fill}>
          <KeyboardAvoidingView behavior="padding" style={layout.fill}>
            <MenuProvider>
              <View style={layout.fill}>{children}</View>
            </MenuProvider>
          </KeyboardAvoidingView>
        </SafeAreaView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colours.canvas } });
