import { NOTIFICATION_SIGNAL, REMINDER_SIGNAL } from '../../src/features/alerts/alertSignal';
import type { ScheduledAlert } from '../../src/features/alerts/scheduledAlert';
import { MINUTE_MS } from '../../src/features/location/timeZones';

/** Ten minutes before each sample alert. */
export const NOW = Date.parse('2027-01-11T12:00Z');

export const NOTIFICATION: ScheduledAlert = {
  id: 'asr',
  timestamp: NOW + 10 * MINUTE_MS,
  signal: NOTIFICATION_SIGNAL,
  title: 'Asr in 15 minutes',
  snoozedTitle: 'Asr',
  body: 'Begins at 15:40',
  url: 'halqa://prayer',
  labels: { channel: 'Prayer times', stop: 'Stop', snooze: 'Snooze' },
};
export const ADHAN: ScheduledAlert = {
  ...NOTIFICATION,
  signal: { urgency: 'prayer', sound: 'asr' },
};
export const ALARM: ScheduledAlert = {
  ...NOTIFICATION,
  signal: { urgency: 'alarm', sound: 'asr' },
};
export const REMINDER: ScheduledAlert = { ...NOTIFICATION, id: 'due', signal: REMINDER_SIGNAL };
