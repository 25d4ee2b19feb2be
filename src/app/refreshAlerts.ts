import { HORIZON_DAY_COUNT, planAlerts, type PlannedAlert } from '../features/alerts/planAlerts';
import { getPlanCapacity } from '../features/alerts/scheduledAlert';
import { addDays } from '../features/dates/calendarDate';
import { chooseDisplayZone, PHONE_CLOCK_ZONE, toZonedDate } from '../features/location/timeZones';
import type { TimetableDay } from '../features/prayerTimes/prayerDay';
import { createI18n } from '../i18n/createI18n';
import { describePlan, type AlertTextContext } from '../i18n/describeAlert';
import { loadTimetable } from '../services/prayerTimetable';
import type { DeviceServices } from '../services/services';
import { useAccountStore } from '../store/accountStore';
import { useAccountRemindersStore, useAlertSettingsStore } from '../store/alertStore';
import { loadDeviceStores } from '../store/loadDeviceStores';
import { usePrayerStore } from '../store/prayerStore';
import { useSettingsStore } from '../store/settingsStore';

export type SchedulerServices = Pick<
  DeviceServices,
  'alerts' | 'storage' | 'content' | 'clock' | 'locale'
>;

/** Yesterday, today, and two days by which the location's date can pass the phone's horizon. */
const EXTRA_DAY_COUNT = 4;

async function loadDays({ content, clock }: SchedulerServices): Promise<TimetableDay[]> {
  const { location, settings } = usePrayerStore.getState();
  if (!location) return [];
  const startDate = addDays(toZonedDate(clock.now(), location.timeZone), -1);
  const range = { startDate, dayCount: HORIZON_DAY_COUNT + EXTRA_DAY_COUNT };
  return (await loadTimetable(content, { location, settings }, range)).days;
}

/** Plans the alerts from the device stores, hands them to the system and returns the plan. */
export async function refreshAlerts(services: SchedulerServices): Promise<PlannedAlert[]> {
  const { alerts, storage, clock, locale } = services;
  if (!(await loadDeviceStores(storage))) {
    throw new Error('The device stores did not load; the pending triggers are kept.');
  }
  const isSignedIn = useAccountStore.getState().account !== null;
  if (!isSignedIn) await alerts.dismissAccountNotifications();

  const days = await loadDays(services);
  const plan = planAlerts({
    now: clock.now(),
    settings: useAlertSettingsStore.getState(),
    days,
    account: isSignedIn ? useAccountRemindersStore.getState().reminders : null,
    capacity: getPlanCapacity(alerts.platform),
  });

  const { location } = usePrayerStore.getState();
  const language = useSettingsStore.getState().language ?? locale.getPreferredLanguage();
  const context: AlertTextContext = {
    t: createI18n(language).getFixedT(language, ['alerts', 'prayer'] as const),
    locationName: location?.name ?? '',
    timeFormat: {
      language,
      timeZone: chooseDisplayZone(location?.timeZone ?? PHONE_CLOCK_ZONE, clock.getTimeZone()),
      uses24HourClock: locale.uses24HourClock(),
    },
  };
  await alerts.applyPlan(describePlan(plan, context));
  return plan;
}
