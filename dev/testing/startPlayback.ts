import { formatVerseKey, type VerseKey } from '../../src/features/quran/verses';
import type { AudioPlayerEvents } from '../../src/services/audioPlayer';
import type { PlaybackController } from '../../src/services/playback';
import { createPlaybackHarness } from '../fakes/playback';

type Options = Parameters<typeof createPlaybackHarness>[0] & { last?: string };

type StartedPlayback = ReturnType<typeof createPlaybackHarness> & {
  events: AudioPlayerEvents;
  getState: PlaybackController['store']['getState'];
  /** The key of each verse that has played, in order. */
  visitedVerses: string[];
};

/** Parses a key such as "2:255". */
export function toVerse(key: string): VerseKey {
  const [surah, verse] = key.split(':');
  return { surah: Number(surah), verse: Number(verse) };
}

/** Starts a fake player at the verse key `first` and waits for its track. */
export async function startPlayback(
  first: string,
  { last, ...overrides }: Options = {},
): Promise<StartedPlayback> {
  const harness = createPlaybackHarness(overrides);
  const { store, playerEvents } = harness.playback;
  const visitedVerses: string[] = [];
  store.subscribe(({ verse }) => {
    const key = verse && formatVerseKey(verse);
    if (key && key !== visitedVerses.at(-1)) visitedVerses.push(key);
  });
  harness.playback.start({ first: toVerse(first), last: last ? toVerse(last) : undefined });
  await harness.advance();
  return { ...harness, events: playerEvents, getState: store.getState, visitedVerses };
}
