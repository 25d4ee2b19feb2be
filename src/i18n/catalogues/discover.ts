import { defineCatalogue } from '../defineCatalogue';

export const discover = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
