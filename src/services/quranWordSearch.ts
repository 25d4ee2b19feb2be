import type { SearchSourceId } from '../features/quran/contentPaths';
import type { TranslationId } from '../features/quran/editions';
import type { SearchCorpus } from '../features/quranSearch/searchCorpus';
import {
  checkWordQuery,
  findMatchingVerses,
  listQuerySpellings,
  selectSearchSources,
} from '../features/quranSearch/wordSearch';
import type { ContentService } from './content';
import { loadSearchCorpus } from './quranContent';

/**
 * `query` is the spelling that found the verses. `verseIndexes` are ranked; convert each with
 * `getVerseAtIndex` when its row is shown.
 */
export type WordSearchResult = { query: string; sourceId: SearchSourceId; verseIndexes: number[] };

export type WordSearch = (query: string, translationId: TranslationId) => Promise<WordSearchResult>;

/** Creates a search that keeps each corpus it loads. Create one per mounted search screen. */
export function createWordSearch(content: ContentService): WordSearch {
  const corpora = new Map<SearchSourceId, SearchCorpus>();
  return async function searchWords(query, translationId) {
    const sourceIds =
      checkWordQuery(query) === 'valid' ? selectSearchSources(query, translationId) : [];
    for (const sourceId of sourceIds) {
      const corpus = corpora.get(sourceId) ?? (await loadSearchCorpus(content, sourceId));
      corpora.set(sourceId, corpus);
      for (const spelling of listQuerySpellings(query)) {
        const verseIndexes = findMatchingVerses(corpus, spelling);
        if (verseIndexes.length > 0) {
          return { query: spelling, sourceId, verseIndexes };
        }
      }
    }
    return { query, sourceId: sourceIds[0] ?? translationId, verseIndexes: [] };
  };
}
