import { createFileContentService } from '../../dev/fakes/content';
import { JAWSHAN_SECTIONS } from '../../src/features/jawshan/jawshanText';
import { loadJawshanPreviews, loadJawshanSection } from '../../src/services/jawshanContent';
import { describeWithSources } from '../describeWithSources';
import { assembleSections } from './assembleSections';
import { TEXT_FILES } from './textFiles';

const content = createFileContentService();
const loadSections = () =>
  Promise.all(JAWSHAN_SECTIONS.map(section => loadJawshanSection(content, section)));
const loadLines = async () => (await loadSections()).flat();
const loadArabic = async () => (await loadSections()).map(lines => lines.map(line => line.arabic));
const changeTexts = (name, changes) => ({
  ...TEXT_FILES,
  [name]: { ...TEXT_FILES[name], ...changes },
});

test('every one of the 1,106 lines has its transliteration and five translations', async () => {
  const latinText = expect.stringMatching(/^[^\p{Script=Arabic}\p{Script=Han}]{5,}$/u);
  const japaneseText = expect.stringMatching(/^[^A-Za-z]*\p{Script=Hiragana}[^A-Za-z]*$/u);

  const lines = await loadLines();

  expect(lines).toHaveLength(1106);
  for (const line of lines) {
    expect(line).toMatchObject({
      transliteration: latinText,
      translations: {
        en: latinText,
        tr: latinText,
        de: latinText,
        es: latinText,
        ja: japaneseText,
      },
    });
  }
});

test.each(['en', 'tr', 'de', 'es', 'ja'])(
  'no two lines of a section share a translation in %s',
  async language => {
    for (const lines of await loadSections()) {
      const texts = lines.map(line => line.translations[language]);
      expect(texts).toEqual([...new Set(texts)]);
    }
  },
);

test('the transliteration uses only the letters of its scheme', async () => {
  const text = (await loadLines()).map(line => line.transliteration).join(' ');

  expect(text.replace(/[abdfghijklmnqrstuwyzāīūḥṣḍṭẓ‘’ ,.-]/gi, '')).toBe('');
});

test('the list previews each of the 100 sections with an invocation', async () => {
  const previews = (await loadJawshanPreviews(content)).slice(0, 100);

  expect(previews.filter(line => !line.transliteration.startsWith('Yā '))).toEqual([]);
});

test('without the Arabic source, every line is still built', () => {
  const lines = assembleSections(TEXT_FILES, null).flat();

  expect(lines.map(line => line.arabic)).toEqual(Array(1106).fill(null));
});

test('a skipped line fails the build', () => {
  expect(() => assembleSections(changeTexts('de', { '40:3': undefined }), null)).toThrow(
    'de.json has no text for Jawshan line 40:3.',
  );
});

test('a line shifted past the end of its section fails the build', () => {
  expect(() => assembleSections(changeTexts('tr', { '73:10': 'Ey Mevcûd' }), null)).toThrow(
    'tr.json has the key "73:10"',
  );
});

describeWithSources(['jawshan'], 'with the Arabic source', () => {
  test('every line has Arabic', async () => {
    const lines = await loadLines();

    expect(lines.filter(line => !/^\p{Script=Arabic}/u.test(line.arabic))).toEqual([]);
  });

  test('lines with the same Arabic have the same texts', async () => {
    const lines = await loadLines();
    const linesByArabic = new Map(lines.map(line => [line.arabic, line]));

    expect(lines).toEqual(lines.map(line => linesByArabic.get(line.arabic)));
  });

  test('the transliteration of a neighbouring line fails the build', async () => {
    const files = changeTexts('transliteration', { '2:4': TEXT_FILES.transliteration['2:5'] });
    const arabic = await loadArabic();

    expect(() => assembleSections(files, arabic)).toThrow('consonants of transliteration 2:4');
  });

  test('a source with another line count fails the build', async () => {
    const arabic = await loadArabic();
    arabic[4].pop();

    expect(() => assembleSections(TEXT_FILES, arabic)).toThrow(
      'section 5 has 10 Arabic lines; expected 11',
    );
  });
});
