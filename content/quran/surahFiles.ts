import { getSurahFilePath, type SurahDirectory } from '../../src/features/quran/contentPaths';
import {
  getVerseAtIndex,
  getVerseCount,
  getVerseIndex,
  SURAH_NUMBERS,
  VERSE_COUNT,
} from '../../src/features/quran/verses';
import type { StepContext } from '../contentStep';

/** Writes `texts`, one a verse in Quran order, as one file a surah. */
export function writeSurahFiles(
  context: StepContext,
  directory: SurahDirectory,
  texts: readonly string[],
): void {
  if (texts.length !== VERSE_COUNT) {
    throw new Error(`Expected ${VERSE_COUNT} texts for ${directory}, got ${texts.length}.`);
  }
  for (const surah of SURAH_NUMBERS) {
    const firstIndex = getVerseIndex({ surah, verse: 1 });
    const surahTexts = texts.slice(firstIndex, firstIndex + getVerseCount(surah));
    context.writeContent(getSurahFilePath(directory, surah), JSON.stringify(surahTexts));
  }
}

/** Empties each text that repeats the previous verse's in its surah; see `decodePassages`. */
export function encodeGroupedVerses(texts: readonly string[]): string[] {
  return texts.map((text, index) =>
    text === texts[index - 1] && getVerseAtIndex(index).verse > 1 ? '' : text,
  );
}
