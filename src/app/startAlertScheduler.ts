import { AppState } from 'react-native';
import type { Unsubscribe } from '../services/subscription';
import { useAccountStore } from '../store/accountStore';
import {
  useAccountRemindersStore,
  useAlertPlanStore,
  useAlertSettingsStore,
} from '../store/alertStore';
import { loadDeviceStores } from '../store/loadDeviceStores';
import { usePrayerStore } from '../store/prayerStore';
import { useSettingsStore } from '../store/settingsStore';
import { refreshAlerts, type SchedulerServices } from './refreshAlerts';

const PLAN_INPUT_STORES = [
  useAlertSettingsStore,
  useAccountRemindersStore,
  useAccountStore,
  usePrayerStore,
  useSettingsStore,
];

/**
 * Refreshes the alerts now, on return to the foreground, after each delivery and when an input of
 * the plan changes. Call it from an entry point: a background task mounts no component.
 */
export function startAlertScheduler(services: SchedulerServices): Unsubscribe {
  let lastRefresh = Promise.resolve();
  let isRefreshQueued = false;

  async function runRefresh(): Promise<void> {
    // The tap that changed a setting renders first. In the background, Android can pause timers.
    if (AppState.currentState === 'active') await new Promise(resolve => setTimeout(resolve, 0));
    // Loading changes the stores, which must not queue a second refresh.
    await loadDeviceStores(services.storage);
    isRefreshQueued = false;
    try {
      useAlertPlanStore.setState({ plan: await refreshAlerts(services), hasFailed: false });
    } catch (error) {
      console.warn('Scheduling the alerts failed.', error);
      useAlertPlanStore.setState({ hasFailed: true });
    }
  }

  /** Refreshes run one at a time, and requests that arrive during one share the next. */
  function requestRefresh(): Promise<void> {
    if (!isRefreshQueued) lastRefresh = lastRefresh.then(runRefresh);
    isRefreshQueued = true;
    return lastRefresh;
  }

  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') void requestRefresh();
  });
  const subscriptions = [
    () => appStateSubscription.remove(),
    services.alerts.subscribeToDeliveries(requestRefresh),
    useAccountStore.subscribe(({ account }) => {
      if (!account) useAccountRemindersStore.setState({ reminders: null });
    }),
    ...PLAN_INPUT_STORES.map(store => store.subscribe(() => void requestRefresh())),
  ];
  void requestRefresh();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
