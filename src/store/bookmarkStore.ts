import { EMPTY_MARK_SET, markSetSchema } from '../features/preferences/markSet';
import { createPersistedStore } from './createPersistedStore';

export const useBookmarkStore = createPersistedStore(
  { key: 'bookmarks', version: 1, schema: markSetSchema },
  EMPTY_MARK_SET,
);
