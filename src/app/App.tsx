import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/atoms/ErrorBoundary';
import { ToastHost } from '../components/organisms/ToastHost';
import { ServicesContext } from '../hooks/useServices';
import { CrashScreen } from '../screens/status/CrashScreen';
import type { Services } from '../services/services';
import { DEVICE_STORES } from '../store/persistedStores';
import { AccountGate } from './AccountGate';
import { AppearanceProvider } from './AppearanceProvider';
import { createQueryClient } from './createQueryClient';

/** Loads the phone's own stores once. A store that fails to load keeps its defaults. */
function useDeviceStoresLoaded({ storage }: Services): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    const logFailure = (error: unknown): void => console.warn('A device store failed.', error);
    const attachments = DEVICE_STORES.map(store =>
      store.attach(storage, logFailure).catch(logFailure),
    );
    void Promise.all(attachments).then(() => setIsLoaded(true));
    return () => attachments.forEach(async attachment => (await attachment)?.());
  }, [storage]);
  return isLoaded;
}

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
