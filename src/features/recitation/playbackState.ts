import type { VerseKey } from '../quran/verses';
import type { WordRange } from '../reader/highlight';
import type { PlaybackPlan, SleepTimer } from './playbackPlan';
import type { RecitationFailure } from './RecitationError';
import type { SurahIndex } from './surahIndex';

export type PlaybackState = PlaybackPlan & {
  /** Null while the player is idle. */
  verse: VerseKey | null;
  /** The recited words of `verse`; null for all of them. */
  words: WordRange | null;
  /** Null until the surah has loaded. */
  index: SurahIndex | null;
  /** Rounded down to a second, so that subscribers update once a second. */
  positionMs: number;
  isPlaying: boolean;
  isBuffering: boolean;
  failure: RecitationFailure | null;
  sleepTimer: SleepTimer;
};

export const IDLE_PLAYBACK: PlaybackState = {
  verse: null,
  words: null,
  index: null,
  positionMs: 0,
  isPlaying: false,
  isBuffering: false,
  failure: null,
  selection: null,
  repeat: { mode: 'off' },
  sleepTimer: null,
};
