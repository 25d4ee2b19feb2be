import {
  DEFAULT_PRAYER_SETTINGS,
  type PrayerSettings,
} from '../features/prayerTimes/prayerSettings';
import { PRAYER_STATE_FORMAT } from '../services/prayerTimetable';
import { createPersistedStore } from './createPersistedStore';

/** Belongs to the phone and is never synced, so that coordinates do not leave it. */
export const usePrayerStore = createPersistedStore(PRAYER_STATE_FORMAT, {
  location: null,
  settings: DEFAULT_PRAYER_SETTINGS,
  confirmedTimeZone: null,
});

export function updatePrayerSettings(changes: Partial<PrayerSettings>): void {
  usePrayerStore.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}
