import { createFileContentService } from '../../dev/fakes/content';
import { TRANSLATION_IDS } from '../features/quran/editions';
import { findPassage } from '../features/quran/passages';
import { formatVerseKey, getVerseAtIndex } from '../features/quran/verses';
import { findMatchRanges } from '../features/quranSearch/matchRanges';
import { loadSearchPassages, loadSurahText, loadTranslation } from './quranContent';
import { createWordSearch } from './quranWordSearch';

const content = createFileContentService();
const searchWords = createWordSearch(content);

async function findVerseKeys(query, translationId = 'sahih') {
  const { verseIndexes } = await searchWords(query, translationId);
  return verseIndexes.map(index => formatVerseKey(getVerseAtIndex(index)));
}

test('finds an Arabic phrase typed without vowels or hamza', async () => {
  expect(await findVerseKeys('لا تاخذه سنه ولا نوم')).toEqual(['2:255']);
});

test.each([
  ['السموات والأرض', '2:33'],
  ['الرحمان الرحيم', '1:3'],
  ['رؤوف رحيم', '9:128'],
  ['مسؤولا', '17:34'],
  ['ياأيها الذين', '2:104'],
  ['Ramadan', '2:185'],
])('finds "%s", which the text spells differently', async (query, verseKey) => {
  expect(await findVerseKeys(query)).toContain(verseKey);
});

test.each(['hafs', 'hafsBold', 'simple'])('finds a verse pasted from the %s text', async fontId => {
  const { verses } = await loadSurahText(content, 2, fontId);
  expect(await findVerseKeys(verses[281].text)).toEqual(['2:282']);
});

test.each(TRANSLATION_IDS)('finds the longest verse pasted from %s', async translationId => {
  const { text } = findPassage(await loadTranslation(content, 2, translationId), 282);
  expect(await findVerseKeys(text, translationId)).toEqual(['2:282']);
});

test.each([
  ['الصبر', 'sahih'],
  ['patience prayer', 'sahih'],
  ['SABIR', 'diyanet'],
  ['gläubigen', 'bubenheim'],
  ['oracion', 'garcia'],
  ['礼拝', 'japanese'],
])('every result for "%s" has a range to mark', async (query, translationId) => {
  const { sourceId, verseIndexes } = await searchWords(query, translationId);
  expect(verseIndexes).not.toEqual([]);
  for (const index of verseIndexes) {
    const { surah, verse } = getVerseAtIndex(index);
    const { text } = findPassage(await loadSearchPassages(content, sourceId, surah), verse);
    expect(findMatchRanges(text, query)).not.toEqual([]);
  }
});
