import type { ContentSourceId } from '../src/features/content/contentSources';

/** Files of a public GitHub repository, pinned by commit and checksum. */
export type PinnedSource = {
  repository: string;
  commit: string;
  directory: string;
  /** Paths relative to `directory`. */
  files: readonly string[];
  /** The SHA-256 of the files concatenated in the order of `files`. */
  sha256: string;
};

const RECITER_DIRECTORIES = [
  'Abdul_Basit_Murattal_192kbps',
  'Abu_Bakr_Ash-Shaatree_128kbps',
  'Alafasy_128kbps',
  'Husary_128kbps',
  'Minshawy_Murattal_128kbps',
  'Saood_ash-Shuraym_128kbps',
];

const PROVINCE_NAMES = `
  adana adiyaman afyonkarahisar agri aksaray amasya ankara antalya ardahan artvin aydin balikesir
  bartin batman bayburt bilecik bingol bitlis bolu burdur bursa canakkale cankiri corum denizli
  diyarbakir duzce edirne elazig erzincan erzurum eskisehir gaziantep giresun gumushane hakkari
  hatay igdir isparta istanbul izmir kahramanmaras karabuk karaman kars kastamonu kayseri kilis
  kirikkale kirklareli kirsehir kocaeli konya kutahya malatya manisa mardin mersin mugla mus
  nevsehir nigde ordu osmaniye rize sakarya samsun sanliurfa siirt sinop sirnak sivas tekirdag
  tokat trabzon tunceli usak van yalova yozgat zonguldak
`;

const SAMPLE_VERSE_NAMES = `
  001001 001002 001003 001004 001005 001006 001007 108001 108002 108003 111001 111002 111003
  111004 111005 112001 112002 112003 112004 113001 113002 113003 113004 113005 114001 114002
  114003 114004 114005 114006
`;

function listFiles(names: string, extension: string): string[] {
  return names
    .trim()
    .split(/\s+/)
    .map(name => `${name}.${extension}`);
}

function listTimingFiles(reciterDirectory: string): string[] {
  return Array.from(
    { length: 114 },
    (_, index) => `${reciterDirectory}/${String(index + 1).padStart(3, '0')}.json`,
  );
}

export const PINNED_SOURCES: Record<ContentSourceId, PinnedSource> = {
  wordTimings: {
    repository: 'raqolbi/hanquran-app',
    commit: 'a6d2df6526093262505c60e7c73062ec3fb45e23',
    directory: 'public/data/word-timings/v1',
    files: RECITER_DIRECTORIES.flatMap(listTimingFiles),
    sha256: '373414b110c405bd7967083b03d4c89756ecc50fba5fd034b0434de8e3cd5e0a',
  },
  englishCommentary: {
    repository: 'yazanbaker94/sakinahtime-mobile-app',
    commit: '477126c58a8b46f7c2fb74048abbdb2974c9835d',
    directory: 'client/data',
    files: ['abridged-explanation-of-the-quran.json'],
    sha256: '8f30054ea8b5f1e19b78fbe2b30cca5998da31583a9902a9b7301cd5e81ea766',
  },
  turkishCommentary: {
    repository: 'RonniaTR/IslamAPP2',
    commit: 'cd999dbfaa4e0d02470abde11e34084652fee3a5',
    directory: 'frontend/public/packs',
    files: ['turkish_mokhtasar.json'],
    sha256: 'bc5e1eeff03ec0c971c6d4a2122b6a9062a562b7245fe86e8d8c39db36f1366c',
  },
  diyanetTables: {
    repository: 'muaviyemalik/namaz_vakitleri',
    commit: '17d34fad8a133114beb8d0773360565f753b1543',
    directory: 'assets/veri/diyanet/TR',
    files: listFiles(PROVINCE_NAMES, 'txt'),
    sha256: '30a2498e2adebbc52603d36e3c00ddaef355af5a293f3c3425e46455ad49b161',
  },
  diyanetDistricts: {
    repository: 'karademirmustafa/ezanvakti-imsakiyem-api',
    commit: '517c7d3bbf67ff389d5e87eb323fdacd8ab193d2',
    directory: 'open-data/prayer-times/tr-kktc',
    files: ['prayer-times.districts.json', 'prayer-times.states.json'],
    sha256: 'aab9e777cd67323dcac3a5e4ca8a997ca49973167b42b1256cdc0ef73edc9d4c',
  },
  jawshan: {
    repository: 'zekitazegul/cevsen_app',
    commit: '2eb3ee1501907955942d639ed392d077278b2560',
    directory: 'assets',
    files: ['cevsen.json'],
    sha256: 'a8cd9a09c923091d5eb8431605b2dd9e8b9f52fb25aeb8271949d207efdebd0e',
  },
  fajrAdhan: {
    repository: 'Osatks/Mizan',
    commit: '06f3004897bd8c1be50794bec83e9c6d384d02b6',
    directory: 'dist/adhan',
    files: ['malmo_fajr.m4a'],
    sha256: 'd715ab313372a68fa895f7790acf6cefff4593a439c8ae6ebb1aae716dd500f7',
  },
  dhuhrAdhan: {
    repository: 'Osatks/Mizan',
    commit: '06f3004897bd8c1be50794bec83e9c6d384d02b6',
    directory: 'dist/adhan',
    files: ['mirza.m4a'],
    sha256: '089768100fb5f206b5db22585659e5b714fb1133c715a669d3cbfa8a1158548f',
  },
  asrAdhan: {
    repository: 'HamidA1998/NurAi-community',
    commit: '048f99e334a63a3a9707ffb748ad646f446f546c',
    directory: 'assets/audio/notifications',
    files: ['athan-marylebone-call-full.caf'],
    sha256: 'd8f004b0b445b042ce2f38f2327d129a22bd993029c758523064e4510a51460a',
  },
  maghribAdhan: {
    repository: 'Osatks/Mizan',
    commit: '06f3004897bd8c1be50794bec83e9c6d384d02b6',
    directory: 'dist/adhan',
    files: ['asim.m4a'],
    sha256: '32d39b61f87a29ced200f06eb1ec4f523220b5d4d499bdcae6f133a5da0aa687',
  },
  ishaAdhan: {
    repository: 'Osatks/Mizan',
    commit: '06f3004897bd8c1be50794bec83e9c6d384d02b6',
    directory: 'dist/adhan',
    files: ['klcc.m4a'],
    sha256: 'fa199b8e653b85510a7b0188f4145ee328d737151b2740df7780eafd0023a1d1',
  },
  sampleRecitation: {
    repository: 'A3zos/Gharsah',
    commit: '9360ba1851515ae6d44e49570c2d79a653b08f7d',
    directory: 'app/assets/audio/quran',
    files: listFiles(SAMPLE_VERSE_NAMES, 'mp3'),
    sha256: '0650a03613b141a13a2261b6682fc4ceb0f25e07c32da1f3cf77f8e1553f42f2',
  },
};
