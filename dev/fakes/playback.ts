import { packIntegers } from '../../src/features/content/packedIntegers';
import { hasOpeningBasmala } from '../../src/features/quran/surahs';
import { getVerseCount } from '../../src/features/quran/verses';
import type { ReciterId } from '../../src/features/recitation/reciters';
import {
  PROGRESS_INTERVAL_MS,
  type AudioPlayerHandle,
  type AudioSource,
} from '../../src/services/audioPlayer';
import type { PlaybackController, PlaybackOptions } from '../../src/services/playback';
import { createPlaybackController } from '../../src/services/playbackController';
import type { Track } from '../../src/services/recitationTrack';

export const FAKE_VERSE_MS = 4_000;

type FakePlayerState = { source: AudioSource | null; positionMs: number; isPlaying: boolean };

export type PlaybackHarness = {
  playback: PlaybackController;
  player: FakePlayerState;
  /** Lets loads finish, and plays for `durationMs` of the clock with progress events. */
  advance: (durationMs?: number) => Promise<void>;
};

/** The basmala and each verse last `FAKE_VERSE_MS`, and a verse has four words of one second. */
export async function loadFakeTrack(reciterId: ReciterId, surah: number): Promise<Track> {
  const firstOffsetMs = hasOpeningBasmala(surah) ? FAKE_VERSE_MS : 0;
  const verseOffsetsMs = Array.from(
    { length: getVerseCount(surah) },
    (_, index) => firstOffsetMs + index * FAKE_VERSE_MS,
  );
  const durationMs = firstOffsetMs + verseOffsetsMs.length * FAKE_VERSE_MS;
  return {
    reciterId,
    surah,
    uri: `${reciterId}/${surah}`,
    index: { version: 1, verseOffsetsMs, durationMs, bytes: 1, sha256: '' },
    timings: verseOffsetsMs.map(() => packIntegers([0, 100, 100, 100])),
  };
}

/** The real controller on a simulated player that never sends an end event. The clock starts at 0. */
export function createPlaybackHarness(overrides: Partial<PlaybackOptions> = {}): PlaybackHarness {
  const player: FakePlayerState = { source: null, positionMs: 0, isPlaying: false };
  const handle: AudioPlayerHandle = {
    load: source => Object.assign(player, { source, positionMs: source.startPositionMs }),
    play: () => (player.isPlaying = true),
    pause: () => (player.isPlaying = false),
    seek: positionMs => (player.positionMs = positionMs),
    unload: () => Object.assign(player, { source: null, isPlaying: false }),
  };
  let now = 0;
  const playback = createPlaybackController({
    getPlayer: () => handle,
    getReciterId: () => 'Husary_128kbps',
    isDownloaded: () => false,
    loadTrack: loadFakeTrack,
    describeTrack: track => ({ title: String(track.surah), artist: track.reciterId }),
    clock: { now: () => now },
    network: { isOnline: () => true },
    ...overrides,
  });

  async function advance(durationMs = 0): Promise<void> {
    await new Promise(setImmediate);
    for (const endTime = now + durationMs; now < endTime; now += PROGRESS_INTERVAL_MS) {
      if (!player.isPlaying) continue;
      player.positionMs += PROGRESS_INTERVAL_MS;
      playback.playerEvents.onProgress(player.positionMs);
      await new Promise(setImmediate);
    }
  }

  return { playback, player, advance };
}
