import { COMMENTARIES, TRANSLATIONS } from '../quran/editions';

export const CREDIT_SECTIONS = ['quran', 'recitation', 'prayer', 'jawshan', 'fonts'] as const;
export type CreditSection = (typeof CREDIT_SECTIONS)[number];

/** What a source supplies. The Credits screen translates each value. */
export type CreditSubject =
  | 'uthmaniText'
  | 'simpleText'
  | 'mushafLinesAndGlosses'
  | 'divisionsAndNames'
  | 'translations'
  | 'arabicCommentary'
  | 'otherCommentaries'
  | 'wordTimings'
  | 'prayerTables'
  | 'sharedDistricts'
  | 'towns'
  | 'fajrAdhan'
  | 'dhuhrAdhan'
  | 'asrAdhan'
  | 'maghribAdhan'
  | 'ishaAdhan'
  | 'jawshanArabic'
  | 'jawshanTranslations'
  | 'quranFonts'
  | 'interfaceFonts';

/** A licence's name, which needs no translation. */
export type LicenseName =
  'CC BY 3.0' | 'CC BY 4.0' | 'CC BY-SA 4.0' | 'CC0' | 'MIT' | 'SIL OFL 1.1' | 'Public Domain Mark';

/** Terms that the Credits screen states as a translated sentence. */
export type TermsNotice =
  /** May be distributed free of charge if it is not changed. */
  | 'unmodified'
  /** May be distributed unchanged, with credit and its version. */
  | 'unmodifiedWithCredit'
  /** For non-commercial use, with a link to the source. */
  | 'nonCommercialWithLink'
  /** Copied from the publisher by a third party, who states no terms. */
  | 'thirdPartyCopy'
  | 'publicDomain'
  /** Made by machine for this app and not reviewed by a scholar. */
  | 'machineMade';

/** `source` holds only proper names, so it is the same in every language. */
export type Credit = {
  subject: CreditSubject;
  source: string;
  terms: { license: LicenseName } | { notice: TermsNotice };
  url?: string;
};

const KING_FAHD_COMPLEX = {
  source: 'King Fahd Glorious Quran Printing Complex',
  terms: { notice: 'unmodified' },
  url: 'https://qurancomplex.gov.sa',
} as const;
const TANZIL = { terms: { notice: 'nonCommercialWithLink' }, url: 'https://tanzil.net' } as const;

/** The terms come from the packages and repositories; the rights holders have not confirmed them. */
export const CREDITS: Record<CreditSection, readonly Credit[]> = {
  quran: [
    { subject: 'uthmaniText', ...KING_FAHD_COMPLEX },
    { subject: 'simpleText', source: 'Tanzil', ...TANZIL },
    {
      subject: 'mushafLinesAndGlosses',
      source: 'Quran.com',
      terms: { notice: 'thirdPartyCopy' },
      url: 'https://quran.com',
    },
    { subject: 'divisionsAndNames', source: 'quran-meta', terms: { license: 'MIT' } },
    { subject: 'divisionsAndNames', source: 'quran-json', terms: { license: 'CC BY-SA 4.0' } },
    {
      subject: 'translations',
      source: `Tanzil: ${Object.values(TRANSLATIONS)
        .map(({ name }) => name)
        .join(', ')}`,
      ...TANZIL,
    },
    { subject: 'arabicCommentary', source: `Tanzil: ${COMMENTARIES.ar.name}`, ...TANZIL },
    {
      subject: 'otherCommentaries',
      source: 'Tafsir Center, QuranEnc.com: Al-Mukhtasar, El-Muhtasar 1.0.0',
      terms: { notice: 'unmodifiedWithCredit' },
      url: 'https://quranenc.com',
    },
  ],
  recitation: [
    {
      subject: 'wordTimings',
      source: 'Collin Fair, quran-align',
      terms: { license: 'CC BY 4.0' },
      url: 'https://github.com/cpfair/quran-align',
    },
  ],
  prayer: [
    {
      subject: 'prayerTables',
      source: 'Diyanet İşleri Başkanlığı',
      terms: { notice: 'thirdPartyCopy' },
      url: 'https://www.diyanet.gov.tr',
    },
    { subject: 'sharedDistricts', source: 'ezanvakti-imsakiyem-api', terms: { license: 'MIT' } },
    {
      subject: 'towns',
      source: 'GeoNames',
      terms: { license: 'CC BY 4.0' },
      url: 'https://www.geonames.org',
    },
    {
      subject: 'fajrAdhan',
      source: 'Besim Azemi, Islamic Center Malmö (Wikimedia Commons)',
      terms: { license: 'CC BY 3.0' },
    },
    { subject: 'dhuhrAdhan', source: 'Moazzam Mirza', terms: { license: 'Public Domain Mark' } },
    {
      subject: 'asrAdhan',
      source: 'Emanuele Correani (Freesound 459704)',
      terms: { license: 'CC0' },
    },
    { subject: 'maghribAdhan', source: 'Asim Javed', terms: { license: 'CC0' } },
    {
      subject: 'ishaAdhan',
      source: 'Masjid KLCC (archive.org, AzanZhurMasjidKlcc)',
      terms: { license: 'CC0' },
    },
  ],
  jawshan: [
    {
      subject: 'jawshanArabic',
      source: 'zekitazegul/cevsen_app',
      terms: { notice: 'publicDomain' },
    },
    { subject: 'jawshanTranslations', source: 'Halqa', terms: { notice: 'machineMade' } },
  ],
  fonts: [
    { subject: 'quranFonts', ...KING_FAHD_COMPLEX },
    {
      subject: 'interfaceFonts',
      source: 'Manrope, Plus Jakarta Sans, Amiri',
      terms: { license: 'SIL OFL 1.1' },
    },
  ],
};
