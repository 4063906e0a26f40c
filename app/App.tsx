import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '@/components/dialogs/DialogHost';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { FONT_ASSETS } from '@/constants/fontAssets';
import { colors, paperTheme } from '@/constants/theme';
import { AppProvider, useStoreValue } from '@/context/AppContext';
import { ToastProvider } from '@/context/ToastContext';
import type { DeviceServices } from '@/services/types';

import { RootNavigator } from './RootNavigator';
import { LaunchScreen, LoadErrorScreen, UpdateRequiredScreen } from './StartupScreens';

function AppContent(): ReactElement {
  const status = useStoreValue((snapshot) => snapshot.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the system font takes over, which is better than never opening the cards.
  if (!areFontsLoaded && fontError === null) return <LaunchScreen />;

  switch (status) {
    case 'loading':
      return <LaunchScreen />;
    case 'loadFailed':
      return <LoadErrorScreen />;
    case 'updateRequired':
      return <UpdateRequiredScreen />;
    case 'ready':
      return <RootNavigator />;
  }
}

export function App({ services }: { services: DeviceServices }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProvider services={services}>
          <ToastProvider>
            <ErrorBoundary>
              <PaperProvider theme={paperTheme}>
                <DialogHost>
                  <AppContent />
                </DialogHost>
              </PaperProvider>
            </ErrorBoundary>
          </ToastProvider>
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
