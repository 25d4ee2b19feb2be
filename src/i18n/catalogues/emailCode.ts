import { defineCatalogue } from '../defineCatalogue';

export const emailCode = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
