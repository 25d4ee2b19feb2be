import { defineCatalogue } from '../defineCatalogue';

export const quran = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
