import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import {
  parseQuranReference,
  searchQuranReferences,
  type ReferenceSearchResult,
} from '../../features/quranSearch/parseQuranReference';
import type { NameIndex } from '../../features/quranSearch/surahNameIndex';
import { useServices } from '../../hooks/useServices';
import { useTranslationChoice } from '../../hooks/useTranslationChoice';
import { createWordSearch, type WordSearchResult } from '../../services/quranWordSearch';

export type QuranSearch = {
  /** The typed text, once the search has caught up with it. */
  query: string;
  references: ReferenceSearchResult;
  /** Its data can belong to an older query than the typed one. */
  words: UseQueryResult<WordSearchResult>;
};

export function useQuranSearch(typedText: string, nameIndex: NameIndex): QuranSearch {
  const { content } = useServices();
  const translationId = useTranslationChoice().id;
  const [searchWords] = useState(() => createWordSearch(content));
  const query = useDeferredValue(typedText.trim());
  const references = useMemo(() => searchQuranReferences(query, nameIndex), [query, nameIndex]);
  // A reference such as "36" would also match the numbers in a translation's remarks.
  const isNumeric =
    references.problems.length > 0 || parseQuranReference(query, nameIndex).length > 0;
  const wordQuery = isNumeric ? '' : query;
  const words = useQuery({
    queryKey: ['quranWordSearch', wordQuery, translationId],
    queryFn: () => searchWords(wordQuery, translationId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { query, references, words };
}
