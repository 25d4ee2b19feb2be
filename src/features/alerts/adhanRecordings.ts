import type { ContentSourceId } from '../content/contentSources';
import type { Prayer } from '../prayerTimes/prayerDay';

export type Maqam = 'saba' | 'ushshaq' | 'hijaz' | 'sikah' | 'rast';

export type AdhanRecording = {
  source: ContentSourceId;
  /** The maqam that tradition assigns to the prayer. */
  maqam: Maqam;
  /** Model-labelled from pitch measurement. The app names the maqam only if this is true. */
  matchesMaqam: boolean;
  /** Positions in the source file. The recording runs to its end if `endSeconds` is absent. */
  startSeconds: number;
  endSeconds?: number;
  /** A pause between two phrases, less than 30 seconds after `startSeconds`: the iOS clip's end. */
  clipEndSeconds: number;
};

export const ADHAN_RECORDINGS: Record<Prayer, AdhanRecording> = {
  fajr: {
    source: 'fajrAdhan',
    maqam: 'saba',
    matchesMaqam: true,
    startSeconds: 1,
    clipEndSeconds: 23.5,
  },
  dhuhr: {
    source: 'dhuhrAdhan',
    maqam: 'ushshaq',
    matchesMaqam: false,
    startSeconds: 1.5,
    clipEndSeconds: 19,
  },
  asr: {
    source: 'asrAdhan',
    maqam: 'hijaz',
    matchesMaqam: true,
    startSeconds: 1.7,
    endSeconds: 119,
    clipEndSeconds: 29,
  },
  maghrib: {
    source: 'maghribAdhan',
    maqam: 'sikah',
    matchesMaqam: false,
    startSeconds: 0,
    clipEndSeconds: 24.5,
  },
  isha: {
    source: 'ishaAdhan',
    maqam: 'rast',
    matchesMaqam: true,
    startSeconds: 0.5,
    clipEndSeconds: 22.5,
  },
};

/** The name without extension of a bundled sound; Android allows only [a-z0-9_] in it. */
export function getSoundFileName(sound: Prayer | 'tone'): string {
  return sound === 'tone' ? 'alarm_tone' : `adhan_${sound}`;
}
