import { LANGUAGES } from '../features/accounts/profile';
import { CATALOGUES } from './catalogues';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listParameters(text) {
  return [...new Set(text.match(/\{\{\w+/g))].sort();
}

function listPluralCategories(language) {
  const rules = new Intl.PluralRules(language);
  return [...new Set(Array.from({ length: 10_000 }, (_, count) => rules.select(count)))];
}

describe.each(LANGUAGES)('%s', language => {
  const categories = listPluralCategories(language);

  test.each(Object.entries(CATALOGUES))('%s has every key and plural form', (_, catalogue) => {
    const expectedKeys = Object.keys(catalogue.en).flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? categories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );
    expect(Object.keys(catalogue[language]).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('every string has the parameters of the English one', () => {
    const mismatchedKeys = Object.values(CATALOGUES).flatMap(catalogue =>
      Object.keys(catalogue[language]).filter(key => {
        // The forms for zero, one and two may put the count into words.
        const ignored = /_(zero|one|two)$/.test(key) ? '{{count' : '';
        const [actual, expected] = [
          catalogue[language][key],
          catalogue.en[key.replace(PLURAL_SUFFIX, '_other')],
        ].map(text =>
          listParameters(text)
            .filter(name => name !== ignored)
            .join(),
        );
        return actual !== expected;
      }),
    );
    expect(mismatchedKeys).toEqual([]);
  });
});
