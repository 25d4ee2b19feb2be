import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  layOutMushafPage,
  type MushafLayout,
  type MushafMetrics,
} from '../../../features/quran/mushafLayout';
import type { MushafPage } from '../../../features/quran/mushafPage';
import { useContentQuery } from '../../../hooks/useContentQuery';
import { loadMushafPage } from '../../../services/quranContent';

export function useMushafPage(page: number): UseQueryResult<MushafPage> {
  return useContentQuery(['mushaf', page], content => loadMushafPage(content, page));
}

/** `layout` is undefined until `query` succeeds. */
export function useMushafLayout(
  page: number,
  metrics: MushafMetrics,
): { query: UseQueryResult<MushafPage>; layout: MushafLayout | undefined } {
  const query = useMushafPage(page);
  const { data } = query;
  return { query, layout: useMemo(() => data && layOutMushafPage(data, metrics), [data, metrics]) };
}
