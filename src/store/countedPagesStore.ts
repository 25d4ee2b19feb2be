import { countedPagesSchema } from '../features/reader/countedPages';
import { createPersistedStore } from './createPersistedStore';

export const useCountedPagesStore = createPersistedStore(
  { key: 'countedPages', version: 1, schema: countedPagesSchema },
  { date: null, pages: [] },
);
