import { createTextRows, getVerseAtFraction, getWordFraction } from './verseBlocks';

const createVerses = count =>
  Array.from({ length: count }, (_, index) => ({
    surah: 2,
    verse: index + 1,
    text: 'aaaa bbbbb',
    encodedText: 'aaaa |bbbbb',
  }));

test('flowing text starts a paragraph with each page and at the opening verse', () => {
  const [, ...paragraphs] = createTextRows(createVerses(20), 'flowing', 9);
  expect(paragraphs.map(([first]) => first.verse)).toEqual([1, 6, 9, 17]);
});

test('a word’s fraction of a paragraph leads back to its verse', () => {
  const paragraph = createVerses(4);
  const fraction = getWordFraction(paragraph, 3, 1);
  expect(fraction).toBe(25 / 40);
  expect(getVerseAtFraction(paragraph, fraction).verse).toBe(3);
});
