import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ScreenErrorBoundary from '@/components/common/ScreenErrorBoundary';
import { ServicesContext, StoresContext } from '@/contexts';
import { createStores } from '@/stores/createStores';
import { startStores } from '@/stores/startStores';
import type { Services } from '@/types/services.types';
import AppContent from './AppContent';
import LocalizationProvider from './LocalizationProvider';
import ThemedPaperProvider from './ThemedPaperProvider';

interface AppProps {
  /** Must stay the same object for the lifetime of the app. */
  services: Services;
}

export default function App({ services }: AppProps) {
  const [stores] = useState(() => createStores(services));
  useEffect(() => startStores(services, stores), [services, stores]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <LocalizationProvider>
              <ThemedPaperProvider>
                <StatusBar style="light" />
                <ScreenErrorBoundary>
                  <AppContent />
                </ScreenErrorBoundary>
              </ThemedPaperProvider>
            </LocalizationProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
