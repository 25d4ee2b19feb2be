import type { TFunction } from 'i18next';
import type { AlertSignal } from '../features/alerts/alertSignal';
import type { AlertSubject, PlannedAlert } from '../features/alerts/planAlerts';
import { SNOOZE_MINUTES, type ScheduledAlert } from '../features/alerts/scheduledAlert';
import { buildAppUrl } from '../features/links/appLinks';
import { formatZonedTime, type TimeFormat } from './formatZonedTime';

export type AlertTranslator = TFunction<readonly ['alerts', 'prayer']>;

export type AlertTextContext = { t: AlertTranslator; locationName: string; timeFormat: TimeFormat };

type SubjectText = { title: string; snoozedTitle?: string; body: string; path: string };

function describeSubject(subject: AlertSubject, context: AlertTextContext): SubjectText {
  const { t, locationName: location, timeFormat } = context;
  switch (subject.kind) {
    case 'prayer': {
      const prayer = t(`prayer:${subject.name}`);
      const count = subject.minutesBefore;
      return {
        title: count === 0 ? t('prayerNow', { prayer }) : t('prayerSoon', { prayer, count }),
        snoozedTitle: prayer,
        body: t('prayerBody', { time: formatZonedTime(subject.prayerTime, timeFormat), location }),
        path: 'prayer',
      };
    }
    case 'suhur':
      return {
        title: t('suhurTitle'),
        // A snooze can pass imsak.
        snoozedTitle: t('suhurAlarm'),
        body: t('suhurBody', { time: formatZonedTime(subject.imsakTime, timeFormat), location }),
        path: 'ramadan',
      };
    case 'reading':
      return { title: t('readingTitle'), body: t('readingBody'), path: 'quran' };
    case 'due': {
      const { id, title, type, remainingPageCount } = subject.group;
      const due = t('dueIn', { count: subject.daysBefore });
      const body = t(`${type}Remaining`, { due, count: remainingPageCount });
      return { title, body, path: `groups/${id}` };
    }
    case 'refill':
      return { title: t('refillTitle'), body: t('refillBody'), path: 'prayer' };
  }
}

function getChannelName({ urgency, sound }: AlertSignal, t: AlertTranslator): string {
  if (sound === 'system') return t(urgency === 'reminder' ? 'reminders' : 'prayerChannel');
  const mode = t(urgency === 'alarm' ? 'alarm' : 'adhan');
  return sound === 'tone' ? mode : `${mode} · ${t(`prayer:${sound}`)}`;
}

function toScheduledAlert(
  alert: Omit<PlannedAlert, 'subject'>,
  text: SubjectText,
  t: AlertTranslator,
): ScheduledAlert {
  const { id, timestamp, signal } = alert;
  const { title, snoozedTitle = title, body, path } = text;
  const labels = {
    channel: getChannelName(signal, t),
    stop: t('stop'),
    snooze: t('snooze', { count: SNOOZE_MINUTES }),
  };
  return { id, timestamp, signal, title, snoozedTitle, body, url: buildAppUrl(path), labels };
}

function describeAlert(alert: PlannedAlert, context: AlertTextContext): ScheduledAlert {
  return toScheduledAlert(alert, describeSubject(alert.subject, context), context.t);
}

/** A plan repeats a few strings hundreds of times, and i18next resolves each call anew. */
function memoizeTranslator(t: AlertTranslator): AlertTranslator {
  const texts = new Map<string, unknown>();
  return ((...parameters: Parameters<AlertTranslator>) => {
    const key = JSON.stringify(parameters);
    if (!texts.has(key)) texts.set(key, t(...parameters));
    return texts.get(key);
  }) as AlertTranslator;
}

/** Adds the text and the link to each planned alert. */
export function describePlan(plan: PlannedAlert[], context: AlertTextContext): ScheduledAlert[] {
  const memoizedContext = { ...context, t: memoizeTranslator(context.t) };
  return plan.map(alert => describeAlert(alert, memoizedContext));
}

/** Describes a test or a sound preview, whose text says that no prayer is due. */
export function describeTestAlert(
  alert: Omit<PlannedAlert, 'subject'>,
  t: AlertTranslator,
): ScheduledAlert {
  return toScheduledAlert(alert, { title: t('testTitle'), body: t('testBody'), path: 'alerts' }, t);
}
