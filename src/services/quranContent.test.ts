import { createFileContentService } from '../../dev/fakes/content';
import {
  loadCommentary,
  loadMushafPage,
  loadSearchCorpus,
  loadSurahText,
  loadTranslation,
  loadTransliteration,
  loadWordGlosses,
} from './quranContent';

const files = createFileContentService();

function changeArrays(json, change) {
  return JSON.stringify(JSON.parse(json), (_key, value) =>
    Array.isArray(value) ? change(value) : value,
  );
}

describe.each([
  ['loadSurahText', content => loadSurahText(content, 2, 'hafs')],
  ['loadMushafPage', content => loadMushafPage(content, 42)],
  ['loadTranslation', content => loadTranslation(content, 2, 'sahih')],
  ['loadTransliteration', content => loadTransliteration(content, 2, 'tr')],
  ['loadCommentary', content => loadCommentary(content, 2, 'ar')],
  ['loadWordGlosses', content => loadWordGlosses(content, { surah: 2, verse: 255 })],
  ['loadSearchCorpus', content => loadSearchCorpus(content, 'simple')],
])('%s rejects with contentUnavailable', (_name, load) => {
  test.each([
    ['is truncated', text => text.slice(0, -10)],
    ['is an HTML page', () => '<!doctype html>'],
    ['holds null', () => 'null'],
    ['lacks an entry', text => changeArrays(text, entries => entries.slice(1))],
    ['has entries of another type', text => changeArrays(text, entries => entries.map(() => 1))],
  ])('if the file %s', async (_damage, damageText) => {
    const content = { readText: async path => damageText(await files.readText(path)) };
    await expect(load(content)).rejects.toMatchObject({ reason: 'contentUnavailable' });
  });

  test('if the file is missing', async () => {
    const content = { readText: path => files.readText(`missing/${path}`) };
    await expect(load(content)).rejects.toMatchObject({ reason: 'contentUnavailable' });
  });
});
