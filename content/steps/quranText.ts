import { VERSE_COUNT } from '../../src/features/quran/verses';
import { WORD_DELIMITER } from '../../src/features/quran/verseText';
import type { ContentStep } from '../contentStep';
import { readEncodedVerses } from '../quran/arabicText';
import { type PrintWord, readPrintPages } from '../quran/printLayout';
import { writeSurahFiles } from '../quran/surahFiles';

function readWordsByVerse(): PrintWord[][] {
  const verses = Array.from({ length: VERSE_COUNT }, (): PrintWord[] => []);
  for (const word of readPrintPages()
    .flat()
    .flatMap(line => line.words)) {
    if (word.char_type_name === 'word') {
      verses[word.ayahIndex - 1]?.push(word);
    }
  }
  return verses;
}

/** The Arabic text for each font, and the word glosses. */
export const step: ContentStep = {
  run(context) {
    const hafsVerses = readEncodedVerses('hafs');
    // The two encodings agree in all but 200 verses, so the bold text stores only those.
    const boldVerses = readEncodedVerses('hafsBold').map((text, index) =>
      text === hafsVerses[index] ? '' : text,
    );
    writeSurahFiles(context, 'text/hafs', hafsVerses);
    writeSurahFiles(context, 'text/hafsBold', boldVerses);
    writeSurahFiles(context, 'text/simple', readEncodedVerses('simple'));
    const verses = readWordsByVerse();
    const encodeGlosses = (getText: (word: PrintWord) => string | null): string[] =>
      verses.map(words => words.map(getText).join(WORD_DELIMITER));
    writeSurahFiles(
      context,
      'gloss/meaning',
      encodeGlosses(word => word.translation.text),
    );
    writeSurahFiles(
      context,
      'gloss/transliteration',
      encodeGlosses(word => word.transliteration.text),
    );
  },
};
