import { defineCatalogue } from '../defineCatalogue';

export const tour = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
