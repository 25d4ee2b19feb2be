import { z } from 'zod';
import { create } from 'zustand';
import { accountRemindersSchema } from '../features/alerts/accountReminders';
import {
  alertSettingsSchema,
  DEFAULT_ALERT_SETTINGS,
  type AlertName,
  type PrayerAlertSetting,
} from '../features/alerts/alertSettings';
import type { PlannedAlert } from '../features/alerts/planAlerts';
import { createPersistedStore } from './createPersistedStore';

/** Belongs to the phone, so that an expired sign-in silences no prayer alert. */
export const useAlertSettingsStore = createPersistedStore(
  { key: 'alertSettings', version: 1, schema: alertSettingsSchema },
  DEFAULT_ALERT_SETTINGS,
);

/** A device store, because a background task opens no session. The scheduler clears it at sign-out. */
export const useAccountRemindersStore = createPersistedStore(
  {
    key: 'accountReminders',
    version: 1,
    schema: z.object({ reminders: accountRemindersSchema.nullable() }),
  },
  { reminders: null },
);

/** The last plan that the system accepted (null before the first), and whether a later one failed. */
export const useAlertPlanStore = create<{ plan: PlannedAlert[] | null; hasFailed: boolean }>()(
  () => ({
    plan: null,
    hasFailed: false,
  }),
);

export function updatePrayerAlert(name: AlertName, changes: Partial<PrayerAlertSetting>): void {
  useAlertSettingsStore.setState(({ prayers }) => ({
    prayers: { ...prayers, [name]: { ...prayers[name], ...changes } },
  }));
}
