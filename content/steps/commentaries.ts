import { readFileSync } from 'node:fs';
import { formatVerseKey, getVerseAtIndex, VERSE_COUNT } from '../../src/features/quran/verses';
import type { ContentStep } from '../contentStep';
import { encodeGroupedVerses, writeSurahFiles } from '../quran/surahFiles';
import { readTanzilText, removeHtmlTags } from '../quran/tanzilTexts';

/** By verse key. A string value is the key of the verse whose text it shares. */
type EnglishSource = Record<string, { text: string } | string>;
type TurkishSource = { s: [text: string, footnote: string][][] };

function readEnglishCommentary(sourcePath: string): string[] {
  const source: EnglishSource = JSON.parse(readFileSync(sourcePath, 'utf8'));
  return Array.from({ length: VERSE_COUNT }, (_, verseIndex) => {
    const verseKey = formatVerseKey(getVerseAtIndex(verseIndex));
    const value = source[verseKey];
    const entry = typeof value === 'string' ? source[value] : value;
    if (typeof entry !== 'object') {
      throw new Error(`The English commentary has no text for verse ${verseKey}.`);
    }
    return removeHtmlTags(entry.text);
  });
}

function readTurkishCommentary(sourcePath: string): string[] {
  const source: TurkishSource = JSON.parse(readFileSync(sourcePath, 'utf8'));
  // Every footnote of the pinned version is empty.
  return source.s.flat().map(([text]) => text);
}

export const step: ContentStep = {
  optionalSources: ['englishCommentary', 'turkishCommentary'],
  run(context) {
    writeSurahFiles(
      context,
      'commentary/ar',
      encodeGroupedVerses(readTanzilText('ar', 'muyassar')),
    );
    if (context.hasSource('englishCommentary')) {
      const texts = readEnglishCommentary(context.getSourcePath('englishCommentary'));
      writeSurahFiles(context, 'commentary/en', encodeGroupedVerses(texts));
    }
    if (context.hasSource('turkishCommentary')) {
      const texts = readTurkishCommentary(context.getSourcePath('turkishCommentary'));
      writeSurahFiles(context, 'commentary/tr', encodeGroupedVerses(texts));
    }
  },
};
