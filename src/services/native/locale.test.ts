import { findBestLanguageTag } from 'react-native-localize';
import { LANGUAGES } from '../../features/accounts/profile';
import { locale } from './locale';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

test("prefers the best match among the app's languages", () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'ar', isRTL: true });
  expect(locale.getPreferredLanguage()).toBe('ar');
  expect(findBestLanguageTag).toHaveBeenCalledWith(LANGUAGES);
});

test('prefers English when no language matches', () => {
  findBestLanguageTag.mockReturnValue(undefined);
  expect(locale.getPreferredLanguage()).toBe('en');
});
