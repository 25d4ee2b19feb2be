import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { createFileContentService } from '../../dev/fakes/content';
import { unpackIntegers } from '../../src/features/content/packedIntegers';
import { SURAH_NUMBERS, VERSE_COUNT } from '../../src/features/quran/verses';
import { splitVerseWords } from '../../src/features/quran/verseText';
import { RECITER_IDS } from '../../src/features/recitation/reciters';
import { findWordsAtOffset, TICK_MS } from '../../src/features/recitation/wordTimings';
import { loadSurahText } from '../../src/services/quranContent';
import { loadSurahTimings } from '../../src/services/recitationTrack';
import { describeWithSources } from '../describeWithSources';
import { CONTENT_DIRECTORY } from '../directories';

const content = createFileContentService();

/** Whether each word of the verse is highlighted at its start, and no word beyond the verse is. */
function isEachWordReachable(timings, wordCount) {
  let startMs = 0;
  return (
    timings.length === wordCount &&
    unpackIntegers(timings).every((tickCount, wordIndex) => {
      startMs += tickCount * TICK_MS;
      const { first, endExclusive } = findWordsAtOffset(timings, startMs);
      return first <= wordIndex && wordIndex < endExclusive && endExclusive <= wordCount;
    })
  );
}

describeWithSources(['wordTimings'], 'word timings', () => {
  test.each(RECITER_IDS)('%s: each verse maps to its words or falls back', async reciterId => {
    const faultyVerses = [];
    let wordLevelCount = 0;
    for (const surah of SURAH_NUMBERS) {
      const surahTimings = await loadSurahTimings(content, reciterId, surah);
      for (const verse of (await loadSurahText(content, surah, 'hafs')).verses) {
        const timings = surahTimings[verse.verse - 1];
        if (timings.length === 0) continue;
        wordLevelCount++;
        if (!isEachWordReachable(timings, splitVerseWords(verse).length)) faultyVerses.push(verse);
      }
    }
    const percent = (100 * wordLevelCount) / VERSE_COUNT;
    process.stdout.write(
      `${reciterId}: word-level highlight in ${percent.toFixed(2)}% of verses\n`,
    );
    expect(faultyVerses).toEqual([]);
    expect(percent).toBeGreaterThanOrEqual(99.5);
  });

  test('take less than 4 MB', () => {
    const directory = path.join(CONTENT_DIRECTORY, 'timings');
    const sizes = readdirSync(directory, { recursive: true }).map(
      name => statSync(path.join(directory, name)).size,
    );
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(4_000_000);
  });
});
