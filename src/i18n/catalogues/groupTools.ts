import { defineCatalogue } from '../defineCatalogue';

export const groupTools = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
