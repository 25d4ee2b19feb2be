import type { Language } from '../accounts/profile';
import { MEDINAN_SURAHS } from './quranDivisions';
import { ARABIC_SURAH_NAMES } from './surahNames/arabic';
import { ENGLISH_SURAH_NAMES } from './surahNames/english';
import { GERMAN_SURAH_NAMES } from './surahNames/german';
import { JAPANESE_SURAH_NAMES } from './surahNames/japanese';
import { SPANISH_SURAH_NAMES } from './surahNames/spanish';
import type { SurahNameTable } from './surahNames/surahNameTable';
import { TURKISH_SURAH_NAMES } from './surahNames/turkish';
import { getNumberedEntry } from './verses';

export const SURAH_NAMES: Record<Language, SurahNameTable> = {
  en: ENGLISH_SURAH_NAMES,
  tr: TURKISH_SURAH_NAMES,
  ar: ARABIC_SURAH_NAMES,
  de: GERMAN_SURAH_NAMES,
  es: SPANISH_SURAH_NAMES,
  ja: JAPANESE_SURAH_NAMES,
};

/** Returns the Arabic name as readers of `language` spell it, without the word "surah". */
export function getSurahName(surah: number, language: Language): string {
  return getNumberedEntry(SURAH_NAMES[language], surah, 'surah')[0];
}

/** Returns the translated name, or null where it would repeat `getSurahName`. */
export function getSurahMeaning(surah: number, language: Language): string | null {
  return getNumberedEntry(SURAH_NAMES[language], surah, 'surah')[1] ?? null;
}

export function getRevelationPlace(surah: number): 'mecca' | 'medina' {
  return MEDINAN_SURAHS.includes(surah) ? 'medina' : 'mecca';
}

/** Whether an unnumbered basmala precedes verse 1. In surah 1 it is verse 1; surah 9 has none. */
export function hasOpeningBasmala(surah: number): boolean {
  return surah !== 1 && surah !== 9;
}
