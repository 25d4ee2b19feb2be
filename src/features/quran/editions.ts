import type { Language } from '../accounts/profile';
import type { ContentSourceId } from '../content/contentSources';

export const TRANSLATION_IDS = [
  'sahih',
  'pickthall',
  'vakfi',
  'diyanet',
  'yazir',
  'bubenheim',
  'zaidan',
  'garcia',
  'cortes',
  'japanese',
] as const;

export type TranslationId = (typeof TRANSLATION_IDS)[number];
export type TransliterationLanguage = 'en' | 'tr';
export type CommentaryLanguage = 'ar' | 'en' | 'tr';

/** `name` is a proper name, the same in every interface language. */
export type Edition = { language: Language; name: string };

export const TRANSLATIONS: Record<TranslationId, Edition> = {
  sahih: { language: 'en', name: 'Saheeh International' },
  pickthall: { language: 'en', name: 'Marmaduke Pickthall' },
  vakfi: { language: 'tr', name: 'Diyanet Vakfı' },
  diyanet: { language: 'tr', name: 'Diyanet İşleri' },
  yazir: { language: 'tr', name: 'Elmalılı Hamdi Yazır' },
  bubenheim: { language: 'de', name: 'Bubenheim & Elyas' },
  zaidan: { language: 'de', name: 'Amir Zaidan' },
  garcia: { language: 'es', name: 'Isa García' },
  cortes: { language: 'es', name: 'Julio Cortés' },
  japanese: { language: 'ja', name: '日本語訳' },
};

export const COMMENTARIES: Record<CommentaryLanguage, Edition> = {
  ar: { language: 'ar', name: 'التفسير الميسر' },
  en: { language: 'en', name: 'Al-Mukhtasar' },
  tr: { language: 'tr', name: 'El-Muhtasar' },
};

const DEFAULT_TRANSLATION_IDS: Record<Language, TranslationId | null> = {
  en: 'sahih',
  tr: 'vakfi',
  ar: null,
  de: 'bubenheim',
  es: 'garcia',
  ja: 'japanese',
};

/** Returns null for Arabic, whose readers need no translation. */
export function getDefaultTranslationId(language: Language): TranslationId | null {
  return DEFAULT_TRANSLATION_IDS[language];
}

export function getTransliterationLanguage(language: Language): TransliterationLanguage {
  return language === 'tr' ? 'tr' : 'en';
}

/** German, Spanish and Japanese get the English commentary. Arabic replaces a missing source. */
export function selectCommentaryLanguage(
  language: Language,
  missingSources: readonly ContentSourceId[],
): CommentaryLanguage {
  if (language === 'ar') {
    return 'ar';
  }
  if (language === 'tr') {
    return missingSources.includes('turkishCommentary') ? 'ar' : 'tr';
  }
  return missingSources.includes('englishCommentary') ? 'ar' : 'en';
}

/** Returns every translation, those in `language` first. */
export function listTranslationIds(language: Language): TranslationId[] {
  const ownIds = TRANSLATION_IDS.filter(id => TRANSLATIONS[id].language === language);
  return [...ownIds, ...TRANSLATION_IDS.filter(id => !ownIds.includes(id))];
}
