import { foldForSearch } from '../text/foldForSearch';

export type ReferenceKind = 'surah' | 'verse' | 'page' | 'juz';

/** A query split into its numbers, its keywords and the remaining words. */
export type QueryTokens = {
  numbers: number[];
  kinds: ReferenceKind[];
  name: string;
  hasDashedNumbers: boolean;
};

const KEYWORDS: Record<ReferenceKind, string> = {
  surah:
    'surah sura surat suratul soorah chapter sure suresi suresinin capítulo azora سورة السورة 章 スーラ',
  verse: 'verse verses v ayah aya ayat ayet ayeti vers aleya versículo آية الآية 節',
  page: 'page p pg sayfa sayfası sf seite página pág صفحة الصفحة ページ 頁',
  juz: 'juz juzz para sipara part cüz cüzü dschuz teil yuz parte جزء الجزء ジュズ ジュズウ 部 巻',
};

const KINDS_BY_KEYWORD = new Map(
  (['surah', 'verse', 'page', 'juz'] as const).flatMap(kind =>
    foldForSearch(KEYWORDS[kind])
      .split(' ')
      .map(keyword => [keyword, kind] as const),
  ),
);

/** The Turkish name of surah 42, which would fold to the keyword "sura". */
const TURKISH_SHURA = /ş[uû]r[aâ]|s[uû]r[aâ](?= s[uû]res|\s*$)/i;
/** The ordinal prefix of Japanese and the ordinal suffixes of English. */
const ORDINAL_AFFIXES = /第|(\d)(?:st|nd|rd|th)\b/g;
/** The end of "2:255-257"; the reference is its first verse. */
const RANGE_END = /(\d ?: ?\d+) ?[-\u2013] ?\d+/;
const DASHED_NUMBERS = /\d ?- ?\d/;
/** The book's name in a citation such as "Quran 2:255". */
const BOOK_NAME = /(?:quran|kuran|koran|coran) ?(?=\d+ ?:)/;
/** A number, a Japanese counter, or a run of anything but digits, spaces and separators. */
const TOKEN = /\d+|[章節]|[^\d\s章節:;.,/()[\]#\ufd3e\ufd3f\u060c\u061b\u3001\u3002]+/g;

export function tokenizeQuery(query: string): QueryTokens {
  const text = foldForSearch(query.replace(TURKISH_SHURA, 'shura'))
    .replace(ORDINAL_AFFIXES, '$1')
    .replace(BOOK_NAME, '')
    .replace(RANGE_END, '$1');
  const numbers: number[] = [];
  const kinds: ReferenceKind[] = [];
  const words: string[] = [];
  for (const token of text.match(TOKEN) ?? []) {
    const kind = KINDS_BY_KEYWORD.get(token);
    if (kind) {
      kinds.push(kind);
    } else if (/^\d/.test(token)) {
      numbers.push(Number(token));
    } else if (token !== '-') {
      words.push(token);
    }
  }
  // A leading minus sign makes the number negative, so that it is reported as out of range.
  if (/^-\d/.test(text)) {
    numbers[0] = -Number(numbers[0]);
  }
  return { numbers, kinds, name: words.join(' '), hasDashedNumbers: DASHED_NUMBERS.test(text) };
}
