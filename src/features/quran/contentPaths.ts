import type { CommentaryLanguage, TranslationId, TransliterationLanguage } from './editions';
import type { QuranFontId } from './quranFonts';

/** A text that word search covers: Arabic in modern or Uthmani spelling, or a translation. */
export type SearchSourceId = 'simple' | 'hafs' | TranslationId;

/** A directory with one JSON file a surah, each an array of one string a verse. */
export type SurahDirectory =
  | `text/${QuranFontId}`
  | `translation/${TranslationId}`
  | `transliteration/${TransliterationLanguage}`
  | `commentary/${CommentaryLanguage}`
  | 'gloss/meaning'
  | 'gloss/transliteration';

export const NAME_INDEX_PATH = 'quran/search/surahNames.json';

export function getSurahFilePath(directory: SurahDirectory, surah: number): string {
  return `quran/${directory}/${surah}.json`;
}

export function getMushafPagePath(page: number): string {
  return `quran/mushaf/${page}.json`;
}

export function getSearchCorpusPath(sourceId: SearchSourceId): string {
  return `quran/search/${sourceId}.json`;
}
