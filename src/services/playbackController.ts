import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import { getVerseCount, type VerseKey } from '../features/quran/verses';
import {
  adjustPlanToVerse,
  getAdjacentVerse,
  getFollowingVerse,
  hasSleepTimerExpired,
  isSleepTimerDue,
  isVerseInRange,
} from '../features/recitation/playbackPlan';
import { IDLE_PLAYBACK } from '../features/recitation/playbackState';
import { getRecitationFailure } from '../features/recitation/RecitationError';
import { createSeekFilter } from '../features/recitation/seekFilter';
import {
  findVerseAtPosition,
  getVerseEndMs,
  getVerseStartMs,
} from '../features/recitation/surahIndex';
import { findRecitedWords } from '../features/recitation/wordTimings';
import type { AudioPlayerEvents } from './audioPlayer';
import type { PlaybackController, PlaybackOptions } from './playback';
import type { Track } from './recitationTrack';

/** Android reports an empty buffer as a stop, followed within this time by a buffering event. */
const STALL_REPORT_DELAY_MS = 250;

/** Acts only on commands and player events: Android suspends timers in the background. */
export function createPlaybackController(options: PlaybackOptions): PlaybackController {
  const { getPlayer, clock } = options;
  const store = createStore(() => IDLE_PLAYBACK);
  const { getState, setState } = store;
  const seekFilter = createSeekFilter();
  let track: Track | null = null;
  let wasDownloadedAtLoad = false;
  let latestLoadId = 0;
  let externalStopTime = -Infinity;
  let shouldResumeOnFocus = false;

  function publishPosition({ surah, index, timings }: Track, exactPositionMs: number): void {
    const state = getState();
    const recited = findRecitedWords(index, timings, exactPositionMs);
    const recitedVerse = { surah, verse: recited.verse };
    const verse = shallow(state.verse, recitedVerse) ? state.verse : recitedVerse;
    const words = shallow(state.words, recited.words) ? state.words : recited.words;
    const positionMs = Math.floor(exactPositionMs / 1000) * 1000;
    if (verse !== state.verse || words !== state.words || positionMs !== state.positionMs) {
      setState({ verse, words, positionMs });
    }
  }

  /** True after a change of reciter, and after the surah's download has completed or been deleted. */
  function isOutdated({ reciterId, surah }: Track): boolean {
    return (
      reciterId !== options.getReciterId() ||
      wasDownloadedAtLoad !== options.isDownloaded(reciterId, surah)
    );
  }

  /** Follows each seek and load, since the lock screen changes the player without its knowledge. */
  function applyIsPlaying(): void {
    if (getState().isPlaying) getPlayer()?.play();
    else getPlayer()?.pause();
  }

  function seekTrack(currentTrack: Track, positionMs: number): void {
    seekFilter.begin(positionMs);
    getPlayer()?.seek(positionMs);
    applyIsPlaying();
    publishPosition(currentTrack, positionMs);
  }

  function releaseTrack(): void {
    track = null;
    latestLoadId++;
    shouldResumeOnFocus = false;
    getPlayer()?.unload();
  }

  function reportFailure(error: unknown): void {
    releaseTrack();
    const failure = getRecitationFailure(error);
    setState({
      failure: failure === 'network' && !options.network.isOnline() ? 'offline' : failure,
      index: null,
      isPlaying: false,
      isBuffering: false,
    });
  }

  /** Verse 1 starts with the basmala. */
  function getEntryPositionMs({ index }: Track, verse: number): number {
    return verse === 1 ? 0 : getVerseStartMs(index, verse);
  }

  async function loadVerse(verse: VerseKey): Promise<void> {
    const loadId = ++latestLoadId;
    const reciterId = options.getReciterId();
    track = null;
    wasDownloadedAtLoad = options.isDownloaded(reciterId, verse.surah);
    setState({ verse, words: null, index: null, positionMs: 0, failure: null });
    try {
      const loadedTrack = await options.loadTrack(reciterId, verse.surah);
      if (loadId !== latestLoadId) return;
      track = loadedTrack;
      const startPositionMs = getEntryPositionMs(track, verse.verse);
      seekFilter.begin(startPositionMs);
      getPlayer()?.load({ uri: track.uri, startPositionMs, ...options.describeTrack(track) });
      applyIsPlaying();
      setState({ index: track.index });
      publishPosition(track, startPositionMs);
    } catch (error) {
      if (loadId === latestLoadId) reportFailure(error);
    }
  }

  /** Moves at the user's request. */
  function moveToVerse(verse: VerseKey): void {
    setState(state => adjustPlanToVerse(state, verse));
    if (track?.surah === verse.surah && !isOutdated(track)) {
      seekTrack(track, getEntryPositionMs(track, verse.verse));
    } else {
      getPlayer()?.pause();
      void loadVerse(verse);
    }
  }

  function pause(): void {
    shouldResumeOnFocus = false;
    setState({ isPlaying: false });
    getPlayer()?.pause();
  }

  function resume(): void {
    const { verse, failure, sleepTimer } = getState();
    if (!verse) return;
    const hasExpired = hasSleepTimerExpired(sleepTimer, clock.now());
    shouldResumeOnFocus = false;
    setState({ isPlaying: true, sleepTimer: hasExpired ? null : sleepTimer });
    if (failure || (track && isOutdated(track))) void loadVerse(verse);
    else if (track) getPlayer()?.play();
  }

  function stop(): void {
    releaseTrack();
    setState(IDLE_PLAYBACK);
  }

  function handleVerseEnd(currentTrack: Track, verse: VerseKey, positionMs: number): void {
    const next = getFollowingVerse(verse, getState());
    if (!next) return stop();
    const isSleepDue = isSleepTimerDue(getState().sleepTimer, verse, next, clock.now());
    if (isSleepDue) {
      pause();
      setState({ sleepTimer: null });
    }
    if (next.surah !== verse.surah || isOutdated(currentTrack)) {
      // Only the trailing silence plays on during the load, so the system does not suspend the app.
      if (verse.verse < getVerseCount(verse.surah)) getPlayer()?.pause();
      return void loadVerse(next);
    }
    if (next.verse === verse.verse + 1 && !isSleepDue) publishPosition(currentTrack, positionMs);
    else seekTrack(currentTrack, getVerseStartMs(currentTrack.index, next.verse));
  }

  const playerEvents: AudioPlayerEvents = {
    onProgress: positionMs => {
      const { verse } = getState();
      if (!track || !verse || !seekFilter.acceptPosition(positionMs)) return;
      if (positionMs < getVerseEndMs(track.index, verse.verse)) publishPosition(track, positionMs);
      else handleVerseEnd(track, verse, positionMs);
    },
    onEnd: () => {
      if (!track || seekFilter.isSeeking()) return;
      const lastVerse = { surah: track.surah, verse: getVerseCount(track.surah) };
      setState({ isPlaying: true });
      handleVerseEnd(track, lastVerse, track.index.durationMs);
    },
    onPlayingChange: isPlaying => {
      if (!track || isPlaying === getState().isPlaying) return;
      if (isPlaying) return resume();
      if (seekFilter.isSeeking()) return;
      externalStopTime = clock.now();
      setState({ isPlaying });
    },
    onBufferingChange: isBuffering => {
      if (!track && isBuffering) return;
      const isStall = isBuffering && clock.now() - externalStopTime < STALL_REPORT_DELAY_MS;
      setState({ isBuffering, isPlaying: isStall || getState().isPlaying });
    },
    onFocusChange: hasFocus => {
      if (hasFocus && shouldResumeOnFocus) {
        resume();
      } else if (!hasFocus && getState().isPlaying) {
        pause();
        shouldResumeOnFocus = true;
      }
    },
    onHeadphonesUnplugged: pause,
    onError: error => {
      if (track) reportFailure(error);
    },
  };

  return {
    store,
    playerEvents,
    resume,
    pause,
    stop,
    start: ({ first, last }) => {
      setState({ selection: last ? { first, last } : null, repeat: { mode: 'off' } });
      moveToVerse(first);
      resume();
    },
    skipVerse: step => {
      const { verse } = getState();
      const target = verse && getAdjacentVerse(verse, step);
      if (target) moveToVerse(target);
    },
    seek: requestedMs => {
      if (!track) return;
      const positionMs = Math.round(Math.min(Math.max(requestedMs, 0), track.index.durationMs));
      const verse = { surah: track.surah, verse: findVerseAtPosition(track.index, positionMs) };
      setState(state => adjustPlanToVerse(state, verse));
      seekTrack(track, positionMs);
    },
    reload: () => {
      const { verse } = getState();
      if (verse) moveToVerse(verse);
    },
    setRepeat: repeat => {
      const { verse } = getState();
      setState({ repeat });
      if (verse && repeat.mode === 'range' && !isVerseInRange(verse, repeat.range)) {
        moveToVerse(repeat.range.first);
      }
    },
    setSleepTimer: sleepTimer => setState({ sleepTimer }),
  };
}
