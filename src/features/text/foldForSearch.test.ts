import { foldForSearch } from './foldForSearch';

test.each([
  ['Turkish capital İ', 'RAMAZAN HATMİ', 'ramazan hatmi'],
  ['Turkish dotless ı', 'Iğdır', 'igdir'],
  ['accents', 'Yâsîn', 'yasin'],
  ['decomposed accents', 'Mu\u0308nchen', 'München'],
  ['sharp s', 'Gießen', 'GIESSEN'],
  ['apostrophes', 'Kur’an', "kur'an"],
  ['Arabic vowels and teh marbuta', 'خَتْمَة', 'ختمه'],
  ['hamza carriers and alef wasla', 'إِبْرَاهِيم ٱلْمُؤْمِن', 'ابراهيم المومن'],
  ['tatweel', 'رمـــضان', 'رمضان'],
  ['Persian keyboard letters', 'کریم', 'كريم'],
  ['digit script', '٢٥٥', '２５５'],
  ['kana type and width', 'ﾔｰｽｨｰﾝ', 'やーすぃーん'],
  ['whitespace and direction marks', ' \u200fa \u00a0 b\n', 'a b'],
])('ignores %s', (_name, text, query) => {
  expect(foldForSearch(text)).toBe(foldForSearch(query));
});

test('keeps voiced and unvoiced kana distinct', () => {
  expect(foldForSearch('バカラ')).not.toBe(foldForSearch('ハカラ'));
});

test('keeps the letters of every script', () => {
  expect(foldForSearch('Nur نور 御光')).toBe('nur نور 御光');
});
