import { defineCatalogue } from '../defineCatalogue';

export const quranSearch = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
