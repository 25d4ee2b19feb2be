import { DEFAULT_READER_SETTINGS, selectTranslation, snapZoom } from './readerSettings';

test('the translation follows the language until the user chooses one', () => {
  expect(selectTranslation(DEFAULT_READER_SETTINGS, 'tr')).toEqual({ id: 'vakfi', isShown: true });
  expect(selectTranslation({ ...DEFAULT_READER_SETTINGS, translationId: 'yazir' }, 'de').id).toBe(
    'yazir',
  );
});

test('readers of Arabic see no translation by default', () => {
  expect(selectTranslation(DEFAULT_READER_SETTINGS, 'ar').isShown).toBe(false);
});

test.each([
  [0.4, 1],
  [1.6, 1.5],
  [7, 3],
])('a pinch to %d gives the zoom %d', (scale, expectedZoom) => {
  expect(snapZoom(scale)).toBe(expectedZoom);
});
