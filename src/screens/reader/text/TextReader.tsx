import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useQuranFontSize } from '../../../hooks/useQuranFontSize';
import { useTranslationChoice } from '../../../hooks/useTranslationChoice';
import { useReaderSettingsStore } from '../../../store/readerSettingsStore';
import { useTheme } from '../../../theme/useTheme';
import { ReaderFallback } from '../ReaderFallback';
import { usePageDwell } from '../usePageDwell';
import type { ReaderCursor } from '../useReaderCursor';
import { useRecitationFollower } from '../useRecitationFollower';
import { useSurahContent } from '../useSurahContent';
import type { VerseSelection } from '../verse/VerseSheet';
import { VerseList } from './VerseList';

type Props = {
  cursor: ReaderCursor;
  isDwellCounted: boolean;
  onSelect: (selection: VerseSelection) => void;
};

/** Text mode: the surah of the cursor, as verse cards or flowing text. */
export function TextReader({ cursor, isDwellCounted, onSelect }: Props): ReactElement {
  const { language, fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const { layout, fontId, showTransliteration, showCommentary } = useReaderSettingsStore();
  const fontSize = useQuranFontSize();
  const translation = useTranslationChoice();
  const hasNotes = layout === 'cards';
  const request = {
    surah: cursor.verse.surah,
    translationId: hasNotes && translation.isShown ? translation.id : null,
    hasTransliteration: hasNotes && showTransliteration,
    hasCommentary: hasNotes && showCommentary,
  };
  const query = useSurahContent(request);
  // The timer runs on during a load, because one page can hold several surahs.
  usePageDwell(isDwellCounted && !query.isError ? cursor.page : null);
  useRecitationFollower(cursor, highlight => {
    if (highlight.surah !== cursor.verse.surah) cursor.controls.trackVerse(highlight);
  });

  if (!query.data) return <ReaderFallback query={query} />;
  // A jump, or a change to anything that decides row heights, reopens the list at the cursor.
  const listKey = [cursor.jumpCount, request, layout, fontId, fontSize, language, fontScale, width];
  return (
    <VerseList
      key={JSON.stringify(listKey)}
      content={query.data}
      layout={layout}
      fontSize={fontSize}
      cursor={cursor}
      onSelect={onSelect}
    />
  );
}
