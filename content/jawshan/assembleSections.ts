import {
  JAWSHAN_SECTIONS,
  type JawshanLanguage,
  type JawshanLine,
} from '../../src/features/jawshan/jawshanText';
import { getArabicConsonants, getLatinConsonants } from './consonants';
import { listTextKeys, type LineKey } from './lineKeys';

type TextName = JawshanLanguage | 'transliteration';

/** The JSON files of this directory, by file name. Each maps a LineKey to its text. */
export type TextFiles = Record<TextName, Record<string, string>>;

function rejectUnusedKeys(files: TextFiles): void {
  const usedKeys = new Set<string>(JAWSHAN_SECTIONS.flatMap(listTextKeys));
  for (const [name, texts] of Object.entries(files)) {
    const unusedKey = Object.keys(texts).find(key => !usedKeys.has(key));
    if (unusedKey) {
      throw new Error(`${name}.json has the key "${unusedKey}", which no Jawshan line uses.`);
    }
  }
}

function assembleLine(files: TextFiles, key: LineKey, arabic: string | null): JawshanLine {
  function getText(name: TextName): string {
    const text = files[name][key];
    if (!text?.trim()) throw new Error(`${name}.json has no text for Jawshan line ${key}.`);
    return text;
  }

  const transliteration = getText('transliteration');
  if (arabic !== null && getArabicConsonants(arabic) !== getLatinConsonants(transliteration)) {
    throw new Error(`The consonants of transliteration ${key} differ from those of "${arabic}".`);
  }
  return {
    arabic,
    transliteration,
    translations: {
      en: getText('en'),
      tr: getText('tr'),
      de: getText('de'),
      es: getText('es'),
      ja: getText('ja'),
    },
  };
}

/**
 * Joins `files` to `arabicSections`, which is null without the source. Throws for a missing or
 * unused key, a different line count, or a transliteration that belongs to another Arabic line.
 */
export function assembleSections(
  files: TextFiles,
  arabicSections: string[][] | null,
): JawshanLine[][] {
  rejectUnusedKeys(files);
  return JAWSHAN_SECTIONS.map(section => {
    const keys = listTextKeys(section);
    const arabicLines = arabicSections?.[section - 1] ?? [];
    if (arabicSections && arabicLines.length !== keys.length) {
      throw new Error(
        `Jawshan section ${section} has ${arabicLines.length} Arabic lines; expected ${keys.length}.`,
      );
    }
    return keys.map((key, index) => assembleLine(files, key, arabicLines[index] ?? null));
  });
}
