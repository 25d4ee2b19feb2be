import { selectLineTexts } from './jawshanText';

const line = { arabic: 'نص', transliteration: 'Naṣṣ', translations: { en: 'Text', tr: 'Metin' } };
const ALL_SHOWN = { isTransliterationShown: true, isTranslationShown: true };
const NONE_SHOWN = { isTransliterationShown: false, isTranslationShown: false };

test('the translation is in the language of the interface', () => {
  expect(selectLineTexts(line, 'tr', ALL_SHOWN)).toEqual({
    arabic: 'نص',
    transliteration: 'Naṣṣ',
    translation: 'Metin',
  });
});

test.each([
  ['the Arabic interface', 'ar', ALL_SHOWN],
  ['a reader who hides the other texts', 'tr', NONE_SHOWN],
])('%s gets only the Arabic', (_, language, visibility) => {
  expect(selectLineTexts(line, language, visibility)).toEqual({
    arabic: 'نص',
    transliteration: null,
    translation: null,
  });
});

test('a line without Arabic is never blank', () => {
  expect(selectLineTexts({ ...line, arabic: null }, 'ar', NONE_SHOWN)).toEqual({
    arabic: null,
    transliteration: 'Naṣṣ',
    translation: 'Text',
  });
});

test.each([
  ['tr', 'Yā mujība d-da‘awāt', 'Yâ mucîba d-da‘avât'],
  ['tr', 'Yā khayra dh-dhākirīn', 'Yâ ḫayra z-zâkirîn'],
  ['tr', 'Wa shahīd', 'Va şahîd'],
  ['en', 'Yā mujība d-da‘awāt', 'Yā mujība d-da‘awāt'],
])('in %s, "%s" is spelled "%s"', (language, transliteration, expectedText) => {
  const texts = selectLineTexts({ ...line, transliteration }, language, ALL_SHOWN);
  expect(texts.transliteration).toBe(expectedText);
});
