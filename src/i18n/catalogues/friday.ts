import { defineCatalogue } from '../defineCatalogue';

export const friday = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
