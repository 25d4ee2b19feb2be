import { getVerseCount } from '../features/quran/verses';
import { getTimingsPath } from '../features/recitation/recitationPaths';
import type { ReciterId } from '../features/recitation/reciters';
import type { VerseTimings } from '../features/recitation/wordTimings';
import type { ContentService } from './content';
import { loadContentJson } from './contentFiles';
import type { MediaStore, SurahAudio } from './mediaStore';

/** All that is needed to play and highlight one surah. */
export type Track = SurahAudio & { reciterId: ReciterId; surah: number; timings: VerseTimings[] };

/** Resolves to no timings if the build lacks them, so that whole verses are highlighted. */
export function loadSurahTimings(
  content: ContentService,
  reciterId: ReciterId,
  surah: number,
): Promise<VerseTimings[]> {
  return loadContentJson<VerseTimings[]>(
    content,
    getTimingsPath(reciterId, surah),
    timings => timings.length === getVerseCount(surah),
  ).catch(() => []);
}

export async function loadTrack(
  { media, content }: { media: MediaStore; content: ContentService },
  reciterId: ReciterId,
  surah: number,
): Promise<Track> {
  const [audio, timings] = await Promise.all([
    media.loadAudio(reciterId, surah),
    loadSurahTimings(content, reciterId, surah),
  ]);
  return { ...audio, reciterId, surah, timings };
}
