import fc from 'fast-check';
import { LANGUAGES } from '../accounts/profile';
import { getSurahName } from '../quran/surahs';
import { isValidVerse, SURAH_NUMBERS } from '../quran/verses';
import { parseQuranReference, searchQuranReferences } from './parseQuranReference';
import { createNameIndex } from './surahNameIndex';

const nameIndex = createNameIndex();

describe('parseQuranReference', () => {
  test('reads Arabic-Indic digits in typing order', () => {
    expect(parseQuranReference('٨:٥', nameIndex)).toEqual([{ type: 'verse', surah: 8, verse: 5 }]);
  });

  test.each(['S. 45', 'ص 45'])('offers the page first for the abbreviation in "%s"', query => {
    expect(parseQuranReference(query, nameIndex)[0]).toEqual({ type: 'page', page: 45 });
  });

  test.each([
    '2:255',
    '２：２５５',
    '2 255',
    ' 2 : 255 ',
    '2.255',
    '2/255',
    '2-255',
    '2:255-257',
    '\u200f٢:٢٥٥',
    'bakara 255',
    'Bakara suresinin 255. ayeti',
    'bakara 255-257',
    'bakara 2-255',
    'Quran 2:255',
    '[البقرة: 255]',
    'Suratul Baqarah 255',
    'Al-Baqarah 2:255',
    'Bakara suresi 255. ayet',
    'surah 2 verse 255',
    'verse 255 surah 2',
    'Sure 2, Vers 255',
    'سورة البقرة آية ٢٥٥',
    '第2章255節',
    '雌牛章255',
  ])('reads "%s" as 2:255', query => {
    expect(parseQuranReference(query, nameIndex)).toEqual([
      { type: 'verse', surah: 2, verse: 255 },
    ]);
  });

  test.each([
    [
      '5',
      [
        { type: 'surah', surah: 5 },
        { type: 'page', page: 5 },
        { type: 'juz', juz: 5 },
      ],
    ],
    [
      '36',
      [
        { type: 'surah', surah: 36 },
        { type: 'page', page: 36 },
      ],
    ],
    ['604', [{ type: 'page', page: 604 }]],
  ])('offers each valid reading of "%s"', (query, expected) => {
    expect(parseQuranReference(query, nameIndex)).toEqual(expected);
  });

  test.each(['page 22', 'p.22', '22. SAYFA', 'Seite 22', 'página 22', 'صفحة ٢٢', '22ページ'])(
    'reads "%s" as a page',
    query => {
      expect(parseQuranReference(query, nameIndex)).toEqual([{ type: 'page', page: 22 }]);
    },
  );

  test.each([
    'juz 30',
    "Juz' 30",
    '30th juz',
    '30. CÜZ',
    'Dschuz 30',
    'yuz 30',
    'الجزء ٣٠',
    '第30ジュズ',
  ])('reads "%s" as a juz', query => {
    expect(parseQuranReference(query, nameIndex)).toEqual([{ type: 'juz', juz: 30 }]);
  });

  test.each([
    '',
    '0',
    '-1',
    '605',
    '2:0',
    '2:287',
    '115:1',
    '1:2:3',
    'page 2 3',
    'xyzzy 5',
    '9'.repeat(400),
  ])('finds nothing for "%s"', query => {
    expect(parseQuranReference(query, nameIndex)).toEqual([]);
  });

  test.each(['Şûrâ 38', 'sura suresi 38'])('reads "%s" as a verse of surah 42', query => {
    expect(parseQuranReference(query, nameIndex)).toEqual([
      { type: 'verse', surah: 42, verse: 38 },
    ]);
  });

  test('returns only verses that exist, for any input', () => {
    const fragments = fc.constantFrom(
      ...'0 1 2 9 ٥ : - . 章 bakara ayet page ( \\'.split(' '),
      ' ',
    );
    fc.assert(
      fc.property(fc.array(fragments), parts =>
        parseQuranReference(parts.join(''), nameIndex).every(
          match => match.type !== 'verse' || isValidVerse(match),
        ),
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('searchQuranReferences', () => {
  test.each([
    ['yasin', 36],
    ['Yâsîn', 36],
    ['ya-sin', 36],
    ['يس', 36],
    ['ヤースィーン', 36],
    ['Yaseen', 36],
    ['YASİN SURESİ', 36],
    ["Mu'min", 40],
    ['Dahr', 76],
    ['Lahab', 111],
    ['baraat', 9],
    ['albaqara', 2],
    ['the cow', 2],
    ['Kuh', 2],
    ['بقره', 2],
    ['雌牛', 2],
    ['Fateha', 1],
    ['rehman', 55],
    ['Waqiah', 56],
    ['kausar', 108],
    ['ikhlaas', 112],
    ['nas', 114],
    ['kah', 18],
  ])('lists first for "%s" surah %i', (query, surah) => {
    expect(searchQuranReferences(query, nameIndex).matches[0]).toEqual({ type: 'surah', surah });
  });

  test.each(LANGUAGES)('lists each surah first for its own name in %s', language => {
    const names = SURAH_NUMBERS.map(surah => getSurahName(surah, language));
    const misranked = names.filter(
      (name, index) => searchQuranReferences(name, nameIndex).matches[0]?.surah !== index + 1,
    );
    expect(misranked).toEqual([]);
  });

  test('finds the end of al-Hashr by its Turkish name', () => {
    expect(searchQuranReferences('huvallahullezi', nameIndex).matches).toEqual([
      { type: 'verse', surah: 59, verse: 22 },
    ]);
  });

  test.each(['Ayetel Kürsi', 'ayatul kursi', 'آية الكرسي'])('finds the verse named "%s"', query => {
    expect(searchQuranReferences(query, nameIndex).matches).toEqual([
      { type: 'verse', surah: 2, verse: 255 },
    ]);
  });

  test.each([
    ['2:287', { type: 'verse', surah: 2, max: 286 }],
    ['yasin 84', { type: 'verse', surah: 36, max: 83 }],
    ['115:1', { type: 'surah', max: 114 }],
    ['page 605', { type: 'page', max: 604 }],
    ['cüz 31', { type: 'juz', max: 30 }],
  ])('names the valid range for "%s"', (query, problem) => {
    expect(searchQuranReferences(query, nameIndex)).toEqual({ matches: [], problems: [problem] });
  });

  test.each(['', ' ', '-', 'surah', 'xyzzy'])('finds nothing for "%s"', query => {
    expect(searchQuranReferences(query, nameIndex)).toEqual({ matches: [], problems: [] });
  });
});
