// Hermes has no Intl.PluralRules; without this polyfill i18next picks wrong Arabic plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { LANGUAGES, type Language } from '../features/accounts/profile';
import { CATALOGUES } from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof typeof CATALOGUES]: (typeof CATALOGUES)[Namespace]['en'] };
  }
}

function getResources(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(CATALOGUES).map(([namespace, catalogue]) => [namespace, catalogue[language]]),
  );
}

/** Returns a ready instance. Background tasks, which have no React tree, create their own. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    initAsync: false,
    resources: Object.fromEntries(LANGUAGES.map(code => [code, getResources(code)])),
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (languages, namespace, key) =>
      console.error(`Missing string "${namespace}:${key}" for language ${languages.join()}.`),
  });
  return i18n;
}
