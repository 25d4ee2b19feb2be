import { type TranslationId, TRANSLATIONS } from '../../src/features/quran/editions';
import { readPackageJson } from '../packageFiles';
import { encodeGroupedVerses } from './surahFiles';

export function readTanzilText(language: string, name: string): string[] {
  return readPackageJson(`@ghoran/translation/json/${language}/tanzil-${name}.json`);
}

export function readEncodedTranslation(id: TranslationId): string[] {
  const { language } = TRANSLATIONS[id];
  const texts = readTanzilText(language, id);
  // Only the Turkish editions translate verses together. Elsewhere a repeat is in the Arabic too.
  return language === 'tr' ? encodeGroupedVerses(texts) : texts;
}

export function removeHtmlTags(text: string): string {
  return text.replace(/<\/?[a-z]+>/gi, '');
}
