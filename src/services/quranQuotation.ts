import type { TranslationId } from '../features/quran/editions';
import type { PassageReference, Quotation } from '../features/quran/quotation';
import type { QuranFontId } from '../features/quran/quranFonts';
import type { ContentService } from './content';
import { loadSurahText, loadTranslation } from './quranContent';

export async function loadQuotation(
  content: ContentService,
  reference: PassageReference,
  fontId: QuranFontId,
  translationId: TranslationId | null,
): Promise<Quotation> {
  const { surah, firstVerse, lastVerse } = reference;
  const [{ verses }, passages] = await Promise.all([
    loadSurahText(content, surah, fontId),
    translationId ? loadTranslation(content, surah, translationId) : [],
  ]);
  return {
    reference,
    fontId,
    verses: verses.slice(firstVerse - 1, lastVerse),
    translation: translationId && {
      id: translationId,
      passages: passages.filter(
        passage => passage.lastVerse >= firstVerse && passage.firstVerse <= lastVerse,
      ),
    },
  };
}
