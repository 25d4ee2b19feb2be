import fc from 'fast-check';
import { getSearchFields, listQueryTerms } from './searchTerms';

function isFound(title, searchText) {
  const { searchTerms } = getSearchFields({ title, visibility: 'public' });
  const terms = listQueryTerms(searchText);
  return terms.length > 0 && terms.every(term => searchTerms[term] === true);
}

test.each([
  ['RAMAZAN HATMİ', 'ramazan'],
  ['RAMAZAN HATMİ', 'hatmi'],
  ['RAMAZAN HATMİ', '  HATMI   ram'],
  ['Işık Camii Kur’an Halkası', 'isik kuran'],
  ['خَتْمَة', 'ختمه'],
  ['ختمة قرآن', 'القران'],
  ['ختمة للأسرة', 'اسره'],
  ['ختمة ١٤٤٨', '1448'],
  ['Familienlesung München', 'lesung muenchen'],
  ['Koeln Straße', 'köln strasse'],
  ['Corán en español', 'coran espanol'],
  ['東京の家族でクルアーン', '家族'],
  ['東京の家族でクルアーン', '東京くるあーん'],
  ['ラマダーン', 'ﾗﾏﾀﾞｰﾝ'],
  ['<script> %s{{x}} a.b/c', '<script> a.b'],
])('the title "%s" is found by "%s"', (title, searchText) => {
  expect(isFound(title, searchText)).toBe(true);
});

test.each([
  ['Ramazan hatmi', 'ramazan cevşen'],
  ['Ramazan hatmi', 'nazamar'],
  ['東京の家族', '京都'],
])('the title "%s" is not found by "%s"', (title, searchText) => {
  expect(isFound(title, searchText)).toBe(false);
});

test('a title is found at every keystroke of typing it', () => {
  const word = fc.stringMatching(/^[a-zçğıöşüİ]{1,12}$/);
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 4 }), fc.nat(), (words, offset) => {
      const title = words.join(' ');
      return isFound(title, title.slice(0, 1 + (offset % title.length)));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a private group has no search terms', () => {
  expect(getSearchFields({ title: 'Family', visibility: 'private' })).toEqual({ searchTerms: {} });
});
