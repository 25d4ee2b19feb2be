import { defineCatalogue } from '../defineCatalogue';

export const habits = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
