import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '../hooks/useServices';
import { AlarmScreen } from '../screens/alerts/AlarmScreen';
import type { Services } from '../services/services';
import { markAlarmScreenOpen } from '../store/alarmScreenStore';
import { AppearanceProvider } from './AppearanceProvider';
import { useDeviceStoresLoaded } from './useDeviceStoresLoaded';

/** The root that Android shows over the lock screen. It has no navigator and no account data. */
export function AlarmApp({ services }: { services: Services }): ReactElement | null {
  useEffect(markAlarmScreenOpen, []);
  if (!useDeviceStoresLoaded(services)) return null;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <AppearanceProvider>
          <AlarmScreen />
        </AppearanceProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
