import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/atoms/ErrorBoundary';
import { ToastHost } from '../components/organisms/ToastHost';
import { ServicesContext } from '../hooks/useServices';
import { CrashScreen } from '../screens/status/CrashScreen';
import type { Services } from '../services/services';
import { AccountGate } from './AccountGate';
import { AppearanceProvider } from './AppearanceProvider';
import { createQueryClient } from './createQueryClient';
import { useDeviceStoresLoaded } from './useDeviceStoresLoaded';

export function App({ services }: { services: Services }): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  if (!useDeviceStoresLoaded(services)) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <AppearanceProvider>
              <ErrorBoundary renderFallback={reset => <CrashScreen onRetry={reset} />}>
                <AccountGate />
              </ErrorBoundary>
              <ToastHost />
            </AppearanceProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
