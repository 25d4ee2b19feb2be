import type { UseQueryResult } from '@tanstack/react-query';
import { useContentQuery } from '../../hooks/useContentQuery';
import {
  loadSurahContent,
  type SurahContent,
  type SurahRequest,
} from '../../services/surahContent';
import { useReaderSettingsStore } from '../../store/readerSettingsStore';
import { useTheme } from '../../theme/useTheme';

/** Loads a surah in the user's font and language. */
export function useSurahContent(
  options: Omit<SurahRequest, 'fontId' | 'language'>,
): UseQueryResult<SurahContent> {
  const { language } = useTheme();
  const fontId = useReaderSettingsStore(settings => settings.fontId);
  const request = { ...options, fontId, language };
  return useContentQuery(['surah', request], content => loadSurahContent(content, request));
}
