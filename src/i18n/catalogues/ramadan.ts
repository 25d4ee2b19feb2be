import { defineCatalogue } from '../defineCatalogue';

export const ramadan = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
