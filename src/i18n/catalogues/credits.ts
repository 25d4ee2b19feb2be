import { defineCatalogue } from '../defineCatalogue';

export const credits = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
