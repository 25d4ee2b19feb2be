import dayjs from 'dayjs';
import { addDays, toLocalDate, type CalendarDate } from '../dates/calendarDate';
import { MINUTE_MS } from '../location/timeZones';
import type { TimetableDay } from '../prayerTimes/prayerDay';
import type { AccountReminders, DueGroup } from './accountReminders';
import {
  ALERT_NAMES,
  type AlertName,
  type AlertSettings,
  type PrayerAlertSetting,
} from './alertSettings';
import {
  getPrayerSignal,
  NOTIFICATION_SIGNAL,
  REMINDER_SIGNAL,
  TONE_ALARM_SIGNAL,
  type AlertSignal,
} from './alertSignal';

export type AlertSubject =
  | { kind: 'prayer'; name: AlertName; prayerTime: number; minutesBefore: number }
  | { kind: 'suhur'; imsakTime: number; minutesBefore: number }
  | { kind: 'reading' }
  | { kind: 'due'; group: DueGroup; daysBefore: number }
  /** Asks the user to open the app, because no later alert is scheduled. */
  | { kind: 'refill' };

export type PlannedAlert = {
  id: string;
  timestamp: number;
  signal: AlertSignal;
  subject: AlertSubject;
};

export type PlanInput = {
  now: number;
  settings: AlertSettings;
  /** Consecutive dates from yesterday to past the horizon; empty without a location. */
  days: TimetableDay[];
  /** Null while nobody is signed in. */
  account: AccountReminders | null;
  /** The maximum length of the plan. */
  capacity: number;
};

export const REFILL_ALERT_ID = 'refill';
export const HORIZON_DAY_COUNT = 21;

const DUE_REMINDER_DAYS_BEFORE = [3, 1];
const DUE_REMINDER_HOUR = 18;

function getPhoneTimestamp(date: CalendarDate, hour: number, minute = 0): number {
  return dayjs(date).hour(hour).minute(minute).valueOf();
}

function getEarlySignal(
  name: AlertName,
  { mode, isRepeatedOnTime }: PrayerAlertSetting,
  isBeforeIftar: boolean,
): AlertSignal {
  // People break their fast on an adhan near sunset, so none must sound before Maghrib.
  if (isBeforeIftar) return mode === 'alarm' ? TONE_ALARM_SIGNAL : NOTIFICATION_SIGNAL;
  return mode === 'adhan' && isRepeatedOnTime ? NOTIFICATION_SIGNAL : getPrayerSignal(name, mode);
}

function planPrayerAlerts({ days, settings }: PlanInput): PlannedAlert[] {
  const enabledNames = ALERT_NAMES.filter(name => settings.prayers[name].isEnabled);
  return days.flatMap((day, index) => {
    // A local moon sighting can begin or end Ramadan one day from the calendar's date.
    const mayBeFasting = [days[index - 1], day, days[index + 1]].some(other => other?.isRamadan);
    return enabledNames.flatMap(name => {
      const setting = settings.prayers[name];
      const createAlert = (minutesBefore: number, signal: AlertSignal): PlannedAlert => ({
        id: `${name}/${day.date}/${minutesBefore}`,
        timestamp: day[name] - minutesBefore * MINUTE_MS,
        signal,
        subject: { kind: 'prayer', name, prayerTime: day[name], minutesBefore },
      });
      const onTime = createAlert(0, getPrayerSignal(name, setting.mode));
      if (setting.minutesBefore === 0) return [onTime];
      const earlyTime = day[name] - setting.minutesBefore * MINUTE_MS;
      const isBeforeIftar = mayBeFasting && earlyTime < day.maghrib && day.maghrib <= day[name];
      const early = createAlert(
        setting.minutesBefore,
        getEarlySignal(name, setting, isBeforeIftar),
      );
      return setting.isRepeatedOnTime ? [early, onTime] : [early];
    });
  });
}

function planSuhurAlarms({ days, settings }: PlanInput): PlannedAlert[] {
  const { isEnabled, minutesBefore } = settings.suhur;
  return days
    .filter(day => isEnabled && day.isRamadan)
    .map(({ date, imsak }) => ({
      id: `suhur/${date}`,
      timestamp: imsak - minutesBefore * MINUTE_MS,
      // The Fajr adhan would announce the end of suhur.
      signal: TONE_ALARM_SIGNAL,
      subject: { kind: 'suhur', imsakTime: imsak, minutesBefore },
    }));
}

function planReadingReminders({ now, settings, account }: PlanInput): PlannedAlert[] {
  const { isEnabled, hour, minute } = settings.reading;
  if (!isEnabled || !account) return [];
  const today = toLocalDate(now);
  return Array.from({ length: HORIZON_DAY_COUNT + 1 }, (_, index) => addDays(today, index))
    .filter(date => date !== account.lastReadingDate)
    .map(date => ({
      id: `reading/${date}`,
      timestamp: getPhoneTimestamp(date, hour, minute),
      signal: REMINDER_SIGNAL,
      subject: { kind: 'reading' },
    }));
}

function planDueReminders({ settings, account }: PlanInput): PlannedAlert[] {
  if (!settings.isDueReminderEnabled || !account) return [];
  return account.dueGroups.flatMap(group =>
    DUE_REMINDER_DAYS_BEFORE.map(daysBefore => ({
      id: `due/${group.id}/${daysBefore}`,
      timestamp: getPhoneTimestamp(addDays(group.dueDate, -daysBefore), DUE_REMINDER_HOUR),
      signal: REMINDER_SIGNAL,
      subject: { kind: 'due', group, daysBefore },
    })),
  );
}

/** Returns the time after which recurring alerts are not planned; Infinity if there are none. */
function getHorizon({ now, settings, days, account }: PlanInput): number {
  const locationAlerts =
    days.length > 0 ? [settings.suhur, ...Object.values(settings.prayers)] : [];
  const recurringAlerts = account ? [...locationAlerts, settings.reading] : locationAlerts;
  return recurringAlerts.some(alert => alert.isEnabled)
    ? getPhoneTimestamp(addDays(toLocalDate(now), HORIZON_DAY_COUNT), 12)
    : Infinity;
}

/**
 * Returns every trigger that the phone should hold, soonest first. If later alerts are left out,
 * the last entry is the refill notice, no later than the first of them.
 */
export function planAlerts(input: PlanInput): PlannedAlert[] {
  const { now, capacity } = input;
  const horizon = getHorizon(input);
  const alerts = [planPrayerAlerts, planSuhurAlarms, planReadingReminders, planDueReminders]
    .flatMap(plan => plan(input))
    .filter(({ timestamp }) => timestamp > now && timestamp < horizon)
    .sort((first, second) => first.timestamp - second.timestamp);

  const refillTime = alerts[capacity - 1]?.timestamp ?? horizon;
  if (refillTime === Infinity) return alerts;
  return [
    ...alerts.slice(0, capacity - 1),
    {
      id: REFILL_ALERT_ID,
      timestamp: refillTime,
      signal: REMINDER_SIGNAL,
      subject: { kind: 'refill' },
    },
  ];
}
