import { LANGUAGES } from '../accounts/profile';
import { selectCommentaryLanguage } from './editions';

test('languages with no commentary get the English one', () => {
  expect(LANGUAGES.map(language => selectCommentaryLanguage(language, []))).toEqual([
    'en',
    'tr',
    'ar',
    'en',
    'en',
    'en',
  ]);
});

test.each([
  ['de', 'englishCommentary'],
  ['tr', 'turkishCommentary'],
])('%s gets the Arabic commentary if %s is missing', (language, sourceId) => {
  expect(selectCommentaryLanguage(language, [sourceId])).toBe('ar');
});
