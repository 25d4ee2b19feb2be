import { defineCatalogue } from '../defineCatalogue';

export const jawshan = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
