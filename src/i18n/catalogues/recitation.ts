import { defineCatalogue } from '../defineCatalogue';

export const recitation = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
