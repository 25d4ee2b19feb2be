import { readFileSync } from 'node:fs';
import { getVerseCount, getVerseIndex, SURAH_NUMBERS } from '../../src/features/quran/verses';
import { WORD_DELIMITER } from '../../src/features/quran/verseText';
import { getTimingsPath } from '../../src/features/recitation/recitationPaths';
import { RECITER_IDS } from '../../src/features/recitation/reciters';
import { encodeVerseTimings, type TimingSegment } from '../../src/features/recitation/wordTimings';
import type { ContentStep } from '../contentStep';
import { readEncodedVerses } from '../quran/arabicText';

/** By verse number. */
type SourceFile = { ayahs: Record<number, TimingSegment[] | undefined> };

/** One file a reciter and surah, with the `VerseTimings` of each verse. */
export const step: ContentStep = {
  requiredSources: ['wordTimings'],
  run({ getSourcePath, writeContent }) {
    const wordCounts = readEncodedVerses('hafs').map(text => text.split(WORD_DELIMITER).length);
    for (const reciterId of RECITER_IDS) {
      for (const surah of SURAH_NUMBERS) {
        const sourceFile = `${reciterId}/${String(surah).padStart(3, '0')}.json`;
        const { ayahs }: SourceFile = JSON.parse(
          readFileSync(getSourcePath('wordTimings', sourceFile), 'utf8'),
        );
        const firstIndex = getVerseIndex({ surah, verse: 1 });
        const timings = wordCounts
          .slice(firstIndex, firstIndex + getVerseCount(surah))
          .map((wordCount, index) => encodeVerseTimings(ayahs[index + 1] ?? [], wordCount));
        writeContent(getTimingsPath(reciterId, surah), JSON.stringify(timings));
      }
    }
  },
};
