import { defineCatalogue } from '../defineCatalogue';

export const alerts = defineCatalogue({ en: {}, tr: {}, ar: {}, de: {}, es: {}, ja: {} });
