import { defineCatalogue } from '../defineCatalogue';

export const quran = defineCatalogue({
  en: {
    startReading: 'Start reading',
    continueReading: 'Continue reading',
    readPage: 'Read page {{page}}',
    supplicationTitle: 'Verses of supplication',
    supplicationIntro: 'Read these to close the reading, then add your own prayers.',
  },
  tr: {
    startReading: 'Okumaya başla',
    continueReading: 'Okumaya devam et',
    readPage: '{{page}}. sayfayı oku',
    supplicationTitle: 'Dua âyetleri',
    supplicationIntro: 'Hatmi bu âyetlerle tamamlayın, ardından kendi dualarınızı ekleyin.',
  },
  ar: {
    startReading: 'ابدأ القراءة',
    continueReading: 'تابع القراءة',
    readPage: 'اقرأ الصفحة {{page}}',
    supplicationTitle: 'آيات الدعاء',
    supplicationIntro: 'اختم بهذه الآيات، ثم ادعُ بما شئت.',
  },
  de: {
    startReading: 'Lesen beginnen',
    continueReading: 'Weiterlesen',
    readPage: 'Seite {{page}} lesen',
    supplicationTitle: 'Verse des Bittgebets',
    supplicationIntro: 'Lies sie zum Abschluss und füge dann deine eigenen Bitten hinzu.',
  },
  es: {
    startReading: 'Empezar a leer',
    continueReading: 'Seguir leyendo',
    readPage: 'Leer la página {{page}}',
    supplicationTitle: 'Aleyas de súplica',
    supplicationIntro: 'Léelas para cerrar la lectura y añade después tus propias súplicas.',
  },
  ja: {
    startReading: '読み始める',
    continueReading: '続きを読む',
    readPage: '{{page}}ページを読む',
    supplicationTitle: '祈願の節',
    supplicationIntro:
      '読了の締めくくりにこれらの節を読み、続けてご自身のドゥアーを加えてください。',
  },
});
