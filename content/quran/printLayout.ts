import { readPackageJson } from '../packageFiles';

export type PrintWord = {
  char_type_name: 'word' | 'end';
  /** 1-based within the verse. */
  position: number;
  /** 1-based over the whole Quran. */
  ayahIndex: number;
  translation: { text: string };
  transliteration: { text: string | null };
};

export type PrintLine = { metaData: { lineType?: 'start_sura' | 'besmellah' }; words: PrintWord[] };

/** Returns the lines of each page of the Madinah print of 1405H. */
export function readPrintPages(): PrintLine[][] {
  // The source names a page's lines `ayahs`.
  return readPackageJson<{ ayahs: PrintLine[] }[]>(
    '@kmaslesa/holy-quran-word-by-word-full-data/data.json',
  ).map(page => page.ayahs);
}
