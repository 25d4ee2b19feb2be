import type { StoreApi } from 'zustand/vanilla';
import type { VerseKey } from '../features/quran/verses';
import type { Repeat, SleepTimer } from '../features/recitation/playbackPlan';
import type { PlaybackState } from '../features/recitation/playbackState';
import type { ReciterId } from '../features/recitation/reciters';
import type { AudioPlayerEvents, AudioPlayerHandle, AudioSource } from './audioPlayer';
import type { Clock, NetworkService } from './device';
import type { Track } from './recitationTrack';

/** Without `last`, playback goes on from surah to surah. */
export type PlaybackRequest = { first: VerseKey; last?: VerseKey };

export type PlaybackController = {
  store: StoreApi<PlaybackState>;
  playerEvents: AudioPlayerEvents;
  start: (request: PlaybackRequest) => void;
  /** Also retries after a failure. */
  resume: () => void;
  pause: () => void;
  stop: () => void;
  skipVerse: (step: 1 | -1) => void;
  seek: (positionMs: number) => void;
  /** Restarts the current verse, with the reciter that `getReciterId` now returns. */
  reload: () => void;
  setRepeat: (repeat: Repeat) => void;
  setSleepTimer: (sleepTimer: SleepTimer) => void;
};

export type PlaybackOptions = {
  getPlayer: () => AudioPlayerHandle | null;
  getReciterId: () => ReciterId;
  isDownloaded: (reciterId: ReciterId, surah: number) => boolean;
  loadTrack: (reciterId: ReciterId, surah: number) => Promise<Track>;
  describeTrack: (track: Track) => Pick<AudioSource, 'title' | 'artist'>;
  clock: Pick<Clock, 'now'>;
  network: Pick<NetworkService, 'isOnline'>;
};
