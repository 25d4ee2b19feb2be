import { getVerseIndex } from '../../src/features/quran/verses';
import { readSourceText } from './arabicText';
import { readTanzilText } from './tanzilTexts';
import { convertTransliteration } from './transliteration';

const texts = readTanzilText('en', 'transliteration').map(convertTransliteration);
const getText = (surah, verse) => texts[getVerseIndex({ surah, verse })];

test('marks long vowels and emphatic letters, and assimilates the article', () => {
  expect(getText(1, 6)).toBe('Ihdinā aṣṣirāṭa almustaqeema');
});

test('writes ayn as a mark and drops the silent vowel after a prefix', () => {
  expect(getText(96, 19)).toBe('Kallā lā tuṭi‘hu wasjud waqtarib');
});

test.each([
  [6, 85, 'wailyāsa'],
  [18, 31, 'wayalbasoona'],
  [30, 36, 'Waidhā'],
])('keeps the spoken vowel that the source marks as silent in %i:%i', (surah, verse, word) => {
  expect(getText(surah, verse).split(' ')).toContain(word);
});

test.each([
  ['ḥ', 'ح'],
  ['ṣ', 'ص'],
  ['ḍ', 'ض'],
  ['ṭ', 'ط'],
  ['ẓ', 'ظ'],
  ['‘', 'ع'],
])('every verse has %s as often as its Arabic has %s', (letter, arabicLetter) => {
  // A doubled letter is one letter with a shadda in the Arabic.
  const countRuns = text => text.toLowerCase().match(new RegExp(`${letter}+`, 'g'))?.length ?? 0;
  const expectedCounts = readSourceText('simple').map(text => text.split(arabicLetter).length - 1);
  expect(texts.map(countRuns)).toEqual(expectedCounts);
});
