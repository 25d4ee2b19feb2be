import type { AlertSignal } from './alertSignal';
import type { AlertPlatform } from './scheduledAlert';

/** A system setting that can stop, delay or silence an alert. */
export type AlertBlocker =
  'notifications' | 'sound' | 'exactTiming' | 'fullScreen' | 'channel' | 'battery';

/** The settings that each platform has, most serious first. */
export const PLATFORM_BLOCKERS: Record<AlertPlatform, AlertBlocker[]> = {
  android: ['notifications', 'channel', 'exactTiming', 'fullScreen', 'battery'],
  ios: ['notifications', 'sound'],
};

/** Returns the most serious of `blockers` that affects one of the planned `signals`. */
export function findBannerBlocker(
  blockers: AlertBlocker[],
  signals: AlertSignal[],
): Exclude<AlertBlocker, 'battery'> | undefined {
  return (
    blockers
      // Battery optimization is every Android app's default, and only some phones abuse it.
      .filter(blocker => blocker !== 'battery')
      .find(blocker =>
        signals.some(({ urgency }) => {
          if (blocker === 'fullScreen') return urgency === 'alarm';
          return blocker !== 'exactTiming' || urgency !== 'reminder';
        }),
      )
  );
}
