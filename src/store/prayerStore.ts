import type { PrayerLocation } from '../features/location/location';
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

/** `phoneTimeZone` is kept, so that a later change of it can prompt for a new location. */
export function setPrayerLocation(location: PrayerLocation, phoneTimeZone: string): void {
  usePrayerStore.setState({ location, confirmedTimeZone: phoneTimeZone });
}
