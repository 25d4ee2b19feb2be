import { TRANSLATION_IDS } from '../../src/features/quran/editions';
import type { ContentStep } from '../contentStep';
import { writeSurahFiles } from '../quran/surahFiles';
import { readEncodedTranslation, readTanzilText, removeHtmlTags } from '../quran/tanzilTexts';

/** The translations and transliterations. */
export const step: ContentStep = {
  run(context) {
    for (const id of TRANSLATION_IDS) {
      writeSurahFiles(context, `translation/${id}`, readEncodedTranslation(id));
    }
    for (const language of ['en', 'tr'] as const) {
      const texts = readTanzilText(language, 'transliteration').map(removeHtmlTags);
      writeSurahFiles(context, `transliteration/${language}`, texts);
    }
  },
};
