import { create } from 'zustand';
import { getSoundFileName } from '../../src/features/alerts/adhanRecordings';
import { PLATFORM_BLOCKERS, type AlertBlocker } from '../../src/features/alerts/alertBlockers';
import type { AlertSignal } from '../../src/features/alerts/alertSignal';
import {
  createSnoozedAlert,
  isExpired,
  listRetainedAlerts,
  type AlertPlatform,
  type ScheduledAlert,
} from '../../src/features/alerts/scheduledAlert';
import type { AlertService } from '../../src/services/alerts';
import type { Clock } from '../../src/services/device';
import { browserNotifications } from './notifications';
import { usePhoneState } from './phoneState';

/** What a phone's system holds of the alerts. Tests read and set it through `window.halqa`. */
export type SystemAlerts = {
  platform: AlertPlatform;
  /** The notification permission is part of the phone state. */
  blockers: AlertBlocker[];
  pendingAlerts: ScheduledAlert[];
  ringingAlarm: ScheduledAlert | null;
  playingSound: AlertSignal['sound'] | null;
};

export const useSystemAlerts = create<SystemAlerts>()(() => ({
  platform: 'android',
  blockers: [],
  pendingAlerts: [],
  ringingAlarm: null,
  playingSound: null,
}));

const DELIVERY_INTERVAL_MS = 250;

const audio = new Audio();

function stopSound(): void {
  audio.pause();
  useSystemAlerts.setState({ playingSound: null });
}

/** A browser has no system notification sound, and an automated one only records the name. */
function playSound({ sound }: AlertSignal): void {
  stopSound();
  useSystemAlerts.setState({ playingSound: sound });
  if (sound === 'system' || navigator.webdriver) return;
  audio.src = `/sounds/android/raw/${getSoundFileName(sound)}.mp3`;
  audio.play().catch(console.warn);
}

function deliverAlert(alert: ScheduledAlert): void {
  if (!usePhoneState.getState().hasNotificationPermission) return;
  playSound(alert.signal);
  const { id, title, body, url, labels, signal } = alert;
  if (signal.urgency === 'alarm') useSystemAlerts.setState({ ringingAlarm: alert });
  else void browserNotifications.display({ id, title, body, url, channelName: labels.channel });
}

async function schedule(alert: ScheduledAlert): Promise<void> {
  useSystemAlerts.setState(({ pendingAlerts }) => ({
    pendingAlerts: [...pendingAlerts.filter(({ id }) => id !== alert.id), alert],
  }));
}

async function stopAlarm(): Promise<void> {
  stopSound();
  useSystemAlerts.setState({ ringingAlarm: null });
}

async function getBlockers(): Promise<AlertBlocker[]> {
  const { platform, blockers } = useSystemAlerts.getState();
  const isDenied = !usePhoneState.getState().hasNotificationPermission;
  return PLATFORM_BLOCKERS[platform].filter(blocker =>
    blocker === 'notifications' ? isDenied : blockers.includes(blocker),
  );
}

/** Records the plan, and delivers each alert when `clock` reaches it while the tab is open. */
export function createBrowserAlerts(clock: Clock): AlertService {
  const deliveryListeners = new Set<() => Promise<void>>();

  setInterval(() => {
    const now = clock.now();
    const { pendingAlerts } = useSystemAlerts.getState();
    const dueAlerts = pendingAlerts.filter(({ timestamp }) => timestamp <= now);
    if (dueAlerts.length === 0) return;
    useSystemAlerts.setState({
      pendingAlerts: pendingAlerts.filter(({ timestamp }) => timestamp > now),
    });
    dueAlerts.filter(alert => !isExpired(alert, now)).forEach(deliverAlert);
    deliveryListeners.forEach(listener => void listener());
  }, DELIVERY_INTERVAL_MS);

  return {
    get platform() {
      return useSystemAlerts.getState().platform;
    },
    applyPlan: async plan =>
      useSystemAlerts.setState(({ pendingAlerts }) => ({
        pendingAlerts: [...plan, ...listRetainedAlerts(pendingAlerts, clock.now())],
      })),
    subscribeToDeliveries: listener => {
      deliveryListeners.add(listener);
      return () => deliveryListeners.delete(listener);
    },
    schedule,
    // The preview's banners remove themselves.
    dismissAccountNotifications: async () => undefined,
    playPreview: async ({ signal }) => playSound(signal),
    stopPreview: async () => stopSound(),
    getBlockers,
    openBlockerSettings: async () =>
      void usePhoneState.setState(state => ({ settingsOpenCount: state.settingsOpenCount + 1 })),
    getRingingAlarm: async () => useSystemAlerts.getState().ringingAlarm,
    stopAlarm,
    snoozeAlarm: async alarm => {
      await schedule(createSnoozedAlert(alarm, clock.now()));
      await stopAlarm();
    },
    // AlarmWindow closes with the alarm.
    closeAlarmScreen: () => undefined,
  };
}
