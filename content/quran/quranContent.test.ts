import { createFileContentService } from '../../dev/fakes/content';
import { TRANSLATION_IDS } from '../../src/features/quran/editions';
import { fitMushafLine, getMushafMetrics } from '../../src/features/quran/mushafLayout';
import { findPassage } from '../../src/features/quran/passages';
import { formatVerseMarker, QURAN_FONT_IDS } from '../../src/features/quran/quranFonts';
import {
  formatVerseKey,
  getPageOfVerse,
  getPageVerseRange,
  getVerseAtIndex,
  isSajdaVerse,
  SURAH_NUMBERS,
} from '../../src/features/quran/verses';
import { splitVerseWords } from '../../src/features/quran/verseText';
import {
  loadCommentary,
  loadMushafPage,
  loadSurahText,
  loadTranslation,
  loadTransliteration,
  loadWordGlosses,
} from '../../src/services/quranContent';
import { describeWithSources } from '../describeWithSources';
import { readSourceText } from './arabicText';
import { readTanzilText } from './tanzilTexts';

const content = createFileContentService();

const normalizeSpaces = text => text.replaceAll('\u00a0', ' ');
const removeSpaces = text => text.replace(/\s/g, '');
const loadAllSurahs = load => Promise.all(SURAH_NUMBERS.map(load));
const loadAllVerses = async fontId =>
  (await loadAllSurahs(surah => loadSurahText(content, surah, fontId))).flatMap(
    text => text.verses,
  );
const expandPassages = passages =>
  passages.flatMap(passage => Array(passage.lastVerse - passage.firstVerse + 1).fill(passage.text));

test('the simple text of 72:16 ends its first word where the Hafs text does', async () => {
  const { verses } = await loadSurahText(content, 72, 'simple');
  const letters = splitVerseWords(verses[15]).map(word => word.text.replace(/[^ء-ي]/g, ''));
  expect(letters.slice(0, 2)).toEqual(['وأنلو', 'استقاموا']);
});

describe.each(QURAN_FONT_IDS)('text in the font %s', fontId => {
  let verses;
  beforeAll(async () => {
    verses = await loadAllVerses(fontId);
  });

  test('the words of all 6,236 verses join to the source text', () => {
    const joinedTexts = verses.map(verse =>
      splitVerseWords(verse)
        .map(word => word.text + word.separator)
        .join(''),
    );
    expect(joinedTexts).toHaveLength(6236);
    expect(joinedTexts).toEqual(verses.map(verse => verse.text));
    expect(joinedTexts.map(normalizeSpaces)).toEqual(readSourceText(fontId).map(normalizeSpaces));
  });

  test('each word index names the same word as in the Hafs text', async () => {
    // These consonants are written alike in the Uthmani and the modern spelling.
    const listSkeletons = verse =>
      splitVerseWords(verse)
        .map(word => word.text.replace(/[^بثجحخدذرزشضطظعغفقكم]/g, ''))
        .join();
    expect(verses.map(listSkeletons)).toEqual((await loadAllVerses('hafs')).map(listSkeletons));
  });

  test('the sajda table lists the verses that carry the sajda sign', () => {
    expect(verses.filter(isSajdaVerse)).toEqual(verses.filter(verse => verse.text.includes('۩')));
  });

  test.each([
    [1, 0, 1],
    [2, 1, 0],
    [9, 0, 0],
    [95, 1, 0],
  ])(
    'surah %i has %i basmala above it and %i in verse 1',
    async (surah, aboveCount, inVerseCount) => {
      const basmala = verses[0].text;
      const text = await loadSurahText(content, surah, fontId);
      expect(text.basmala).toBe(aboveCount ? basmala : null);
      expect(text.verses[0].text.startsWith(basmala.slice(0, 3))).toBe(inVerseCount === 1);
    },
  );
});

describe('mushaf pages', () => {
  let pages;
  const listWordLines = page => page.lines.filter(line => line.type === 'words');
  const listWords = page => listWordLines(page).flatMap(line => line.words);
  beforeAll(async () => {
    pages = await Promise.all(
      Array.from({ length: 604 }, (_, index) => loadMushafPage(content, index + 1)),
    );
  });

  test('hold each word and verse marker once, in order', async () => {
    const expectedWords = (await loadAllVerses('hafs')).flatMap(verse => [
      ...splitVerseWords(verse).map(
        (word, index) => `${formatVerseKey(verse)} ${index} ${word.text}`,
      ),
      `${formatVerseKey(verse)} null ${formatVerseMarker(verse.verse, 'hafs')}`,
    ]);
    const words = pages
      .flatMap(listWords)
      .map(word => `${formatVerseKey(word)} ${word.wordIndex} ${word.text}`);
    expect(words).toHaveLength(77_429 + 6236);
    expect(words).toEqual(expectedWords);
  });

  test('join to the source text of all 6,236 verses', () => {
    const text = pages
      .flatMap(listWords)
      .map(word => (word.wordIndex === null ? '|' : word.text))
      .join('');
    expect(removeSpaces(text).split('|').slice(0, -1)).toEqual(
      readSourceText('hafs').map(removeSpaces),
    );
  });

  test('agree with getPageVerseRange and getPageOfVerse', () => {
    for (const page of pages) {
      const words = listWords(page);
      const { first, last } = getPageVerseRange(page.page);
      expect(words[0]).toMatchObject({ ...first, wordIndex: 0 });
      expect(words.at(-1)).toMatchObject({ ...last, wordIndex: null });
      expect([getPageOfVerse(first), getPageOfVerse(last)]).toEqual([page.page, page.page]);
    }
  });

  test('have 15 lines, except the first two', () => {
    expect(pages.map(page => page.lines.length)).toEqual([8, 8, ...Array(602).fill(15)]);
  });

  test('open each surah with its header, then one basmala except for surahs 1 and 9', () => {
    const lines = pages.flatMap(page => page.lines);
    const openings = lines.flatMap((line, index) => {
      if (line.type !== 'surahHeader') {
        return [];
      }
      const hasBasmala = lines[index + 1].type === 'basmala';
      return [
        [line.surah, hasBasmala, formatVerseKey(lines[index + (hasBasmala ? 2 : 1)].words[0])],
      ];
    });
    expect(openings).toEqual(
      SURAH_NUMBERS.map(surah => [surah, surah !== 1 && surah !== 9, `${surah}:1`]),
    );
    expect(lines.filter(line => line.type === 'basmala')).toHaveLength(112);
  });

  test('centre the opening pages and short closing lines, and justify the rest', () => {
    const listCentered = page =>
      pages[page - 1].lines.flatMap((line, index) => (line.isCentered ? [index + 1] : []));
    expect([1, 42, 604].map(listCentered)).toEqual([[2, 3, 4, 5, 6, 7, 8], [], [4, 9, 14, 15]]);
  });

  test.each([
    [296, 420],
    [406, 760],
    [900, 300],
    [600, Infinity],
  ])('fit a box of %i × %d points with a gap between all words', (width, height) => {
    const metrics = getMushafMetrics(width, height);
    const unfitLines = pages.flatMap(listWordLines).filter(line => {
      const { fontSize, wordGap } = fitMushafLine(line, metrics);
      const lineWidth = line.width * fontSize + wordGap * (line.words.length - 1);
      return (
        lineWidth > width + 1e-6 || wordGap < fontSize / 10 || fontSize < metrics.fontSize * 0.75
      );
    });
    expect(unfitLines).toEqual([]);
    expect(metrics.lineHeight * 15).toBeLessThanOrEqual(height + 1e-6);
  });
});

describe('translations and glosses', () => {
  test.each(TRANSLATION_IDS)('%s gives every verse a text', async id => {
    const texts = (await loadAllSurahs(surah => loadTranslation(content, surah, id))).flatMap(
      expandPassages,
    );
    expect(texts.filter(Boolean)).toHaveLength(6236);
  });

  test('a text that Diyanet repeats over verses appears once, with its range', async () => {
    const text = readTanzilText('tr', 'diyanet')[7 + 44];
    expect(findPassage(await loadTranslation(content, 2, 'diyanet'), 46)).toEqual({
      firstVerse: 45,
      lastVerse: 46,
      text,
    });
  });

  test('verses that repeat in the Arabic stay separate', async () => {
    expect(await loadTranslation(content, 102, 'pickthall')).toHaveLength(8);
  });

  test('the English transliteration has no markup', async () => {
    const texts = (await loadAllSurahs(surah => loadTransliteration(content, surah, 'en'))).flat();
    expect(texts.filter(text => /[<>]/.test(text))).toEqual([]);
  });

  test('every word has one gloss', async () => {
    const verses = await loadAllVerses('hafs');
    const glossCounts = [];
    for (const index of verses.keys()) {
      glossCounts.push((await loadWordGlosses(content, getVerseAtIndex(index))).length);
    }
    expect(glossCounts).toEqual(verses.map(verse => splitVerseWords(verse).length));
  });

  test('a gloss gives the meaning and the transliteration', async () => {
    const glosses = await loadWordGlosses(content, { surah: 1, verse: 1 });
    expect(glosses[1]).toEqual({ meaning: '(of) Allah', transliteration: 'l-lahi' });
  });
});

test('the Arabic commentary expands to its source', async () => {
  const surahs = await loadAllSurahs(surah => loadCommentary(content, surah, 'ar'));
  expect(surahs.flatMap(expandPassages)).toEqual(readTanzilText('ar', 'muyassar'));
});

describeWithSources(['englishCommentary'], 'the English commentary', () => {
  test('resolves a pointer to the passage of the verse that it names', async () => {
    const passage = findPassage(await loadCommentary(content, 2, 'en'), 4);
    expect(passage).toEqual({
      firstVerse: 3,
      lastVerse: 4,
      text: expect.stringMatching(/^They believe/),
    });
  });
});

describeWithSources(['turkishCommentary'], 'the Turkish commentary', () => {
  test('is aligned with the verses', async () => {
    expect(findPassage(await loadCommentary(content, 2, 'tr'), 1).text).toContain('Elif, Lâm, Mîm');
  });
});
