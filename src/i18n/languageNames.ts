import type { Language } from '../features/accounts/profile';

/** Each language in its own words, so that a speaker finds it whatever the current language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  ar: 'العربية',
  de: 'Deutsch',
  es: 'Español',
  ja: '日本語',
};
