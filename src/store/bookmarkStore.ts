import { bookmarksSchema, NO_BOOKMARKS } from '../features/reader/bookmarks';
import { createPersistedStore } from './createPersistedStore';

export const useBookmarkStore = createPersistedStore(
  { key: 'bookmarks', version: 1, schema: bookmarksSchema },
  NO_BOOKMARKS,
);
