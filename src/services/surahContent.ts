import type { Language } from '../features/accounts/profile';
import {
  COMMENTARIES,
  getTransliterationLanguage,
  selectCommentaryLanguage,
  TRANSLATIONS,
  type Edition,
  type TranslationId,
} from '../features/quran/editions';
import type { Passage } from '../features/quran/passages';
import type { QuranFontId } from '../features/quran/quranFonts';
import type { SurahText } from '../features/quran/verseText';
import type { ContentService } from './content';
import { loadMissingSources } from './contentFiles';
import {
  loadCommentary,
  loadSurahText,
  loadTranslation,
  loadTransliteration,
} from './quranContent';

export type SurahRequest = {
  surah: number;
  fontId: QuranFontId;
  /** The interface language, which selects the transliteration and the commentary. */
  language: Language;
  translationId: TranslationId | null;
  hasTransliteration: boolean;
  hasCommentary: boolean;
};

export type EditionPassages = { edition: Edition; passages: Passage[] };

/** A text that the request leaves out is null. */
export type SurahContent = SurahText & {
  surah: number;
  fontId: QuranFontId;
  translation: EditionPassages | null;
  transliteration: string[] | null;
  commentary: EditionPassages | null;
};

async function loadAvailableCommentary(
  content: ContentService,
  { surah, language }: SurahRequest,
): Promise<EditionPassages> {
  const commentaryLanguage = selectCommentaryLanguage(language, await loadMissingSources(content));
  const passages = await loadCommentary(content, surah, commentaryLanguage);
  return { edition: COMMENTARIES[commentaryLanguage], passages };
}

export async function loadSurahContent(
  content: ContentService,
  request: SurahRequest,
): Promise<SurahContent> {
  const { surah, fontId, language, translationId } = request;
  const [text, translation, transliteration, commentary] = await Promise.all([
    loadSurahText(content, surah, fontId),
    translationId &&
      loadTranslation(content, surah, translationId).then(passages => ({
        edition: TRANSLATIONS[translationId],
        passages,
      })),
    request.hasTransliteration
      ? loadTransliteration(content, surah, getTransliterationLanguage(language))
      : null,
    request.hasCommentary ? loadAvailableCommentary(content, request) : null,
  ]);
  return { ...text, surah, fontId, translation, transliteration, commentary };
}
