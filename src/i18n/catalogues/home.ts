import { defineCatalogue } from '../defineCatalogue';

export const home = defineCatalogue({
  en: {
    greeting: 'Assalamu alaikum, {{name}}',
    activeGroups: 'Active groups',
  },
  tr: {
    greeting: 'Selamün aleyküm, {{name}}',
    activeGroups: 'Devam eden gruplar',
  },
  ar: {
    greeting: 'السلام عليكم يا {{name}}',
    activeGroups: 'الختمات الجارية',
  },
  de: {
    greeting: 'Assalamu alaikum, {{name}}',
    activeGroups: 'Aktive Gruppen',
  },
  es: {
    greeting: 'Assalamu alaikum, {{name}}',
    activeGroups: 'Grupos activos',
  },
  ja: {
    greeting: 'アッサラーム・アライクム、{{name}}さん',
    activeGroups: '進行中のグループ',
  },
});
