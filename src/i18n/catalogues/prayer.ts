import { defineCatalogue } from '../defineCatalogue';

export const prayer = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
