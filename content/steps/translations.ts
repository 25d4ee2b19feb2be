import { TRANSLATION_IDS } from '../../src/features/quran/editions';
import type { ContentStep } from '../contentStep';
import { writeSurahFiles } from '../quran/surahFiles';
import { readEncodedTranslation, readTanzilText, removeHtmlTags } from '../quran/tanzilTexts';
import { convertTransliteration } from '../quran/transliteration';

/** The translations and transliterations. */
export const step: ContentStep = {
  run(context) {
    for (const id of TRANSLATION_IDS) {
      writeSurahFiles(context, `translation/${id}`, readEncodedTranslation(id));
    }
    const english = readTanzilText('en', 'transliteration').map(convertTransliteration);
    const turkish = readTanzilText('tr', 'transliteration').map(removeHtmlTags);
    writeSurahFiles(context, 'transliteration/en', english);
    writeSurahFiles(context, 'transliteration/tr', turkish);
  },
};
