import { useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { colors } from './src/config/theme';
import { RootNavigator } from './src/navigation/RootNavigator';
import { PlatformContext } from './src/platform/PlatformContext';
import type { PlatformAdapters } from './src/platform/types';
import { ServicesContext } from './src/services/ServicesContext';
import { createAppStore } from './src/store/createAppStore';

interface AppProps {
  platform: PlatformAdapters;
  apiBaseUrl: string;
}

export function App({ platform, apiBaseUrl }: AppProps) {
  const [{ store, persistor, services }] = useState(() => createAppStore(platform, apiBaseUrl));

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <PersistGate persistor={persistor}>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </PersistGate>
            </StoreProvider>
          </ServicesContext>
        </PlatformContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
