import type { Language } from '../accounts/profile';
import { JAWSHAN_SECTION_COUNT } from '../groups/planUnits';
import { convertToTurkishSpelling } from './turkishSpelling';

/** The final prayer follows the 100 sections and is addressed like one. No group shares it out. */
export const FINAL_PRAYER_SECTION = JAWSHAN_SECTION_COUNT + 1;

export const JAWSHAN_SECTIONS = Array.from(
  { length: FINAL_PRAYER_SECTION },
  (_, index) => index + 1,
);

export type JawshanLanguage = Exclude<Language, 'ar'>;

export type JawshanLine = {
  /** Null in a development build that lacks the Arabic source. */
  arabic: string | null;
  transliteration: string;
  translations: Record<JawshanLanguage, string>;
};

export type LineVisibility = { isTransliterationShown: boolean; isTranslationShown: boolean };

/** A text that the screen omits is null. */
export type DisplayedLine = Record<'arabic' | 'transliteration' | 'translation', string | null>;

/** The content file with one line of each section, for the list of sections. */
export const JAWSHAN_PREVIEWS_PATH = 'jawshan/previews.json';

const USUAL_LINE_COUNT = 11;
const OTHER_LINE_COUNTS: Record<number, number> = { 1: 12, 9: 12, 24: 12, 73: 10, 86: 10, 101: 5 };

export function getSectionPath(section: number): string {
  return `jawshan/${section}.json`;
}

/** Includes the refrain. */
export function getLineCount(section: number): number {
  return OTHER_LINE_COUNTS[section] ?? USUAL_LINE_COUNT;
}

/** The refrain ends each of the 100 sections. `lineNumber` starts at 1. */
export function isRefrain(section: number, lineNumber: number): boolean {
  return section !== FINAL_PRAYER_SECTION && lineNumber === getLineCount(section);
}

/** The Arabic interface shows only the Arabic. A line without Arabic shows both other texts. */
export function selectLineTexts(
  line: JawshanLine,
  language: Language,
  visibility: LineVisibility,
): DisplayedLine {
  const { arabic, translations } = line;
  const transliteration =
    language === 'tr' ? convertToTurkishSpelling(line.transliteration) : line.transliteration;
  if (arabic === null) {
    const translation = translations[language === 'ar' ? 'en' : language];
    return { arabic, transliteration, translation };
  }
  if (language === 'ar') return { arabic, transliteration: null, translation: null };
  return {
    arabic,
    transliteration: visibility.isTransliterationShown ? transliteration : null,
    translation: visibility.isTranslationShown ? translations[language] : null,
  };
}
