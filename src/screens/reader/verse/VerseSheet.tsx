import type { ReactElement } from 'react';
import { QuranText } from '../../../components/atoms/QuranText';
import { QueryView } from '../../../components/molecules/QueryView';
import { Sheet, type SheetProps } from '../../../components/organisms/Sheet';
import { getNumberedEntry, type VerseKey } from '../../../features/quran/verses';
import { useQuotedTranslationId } from '../../../hooks/useQuotation';
import { useQuranFontSize } from '../../../hooks/useQuranFontSize';
import { useQuranNames } from '../../../hooks/useQuranNames';
import type { SurahContent } from '../../../services/surahContent';
import { useReaderSettingsStore } from '../../../store/readerSettingsStore';
import { useSurahContent } from '../useSurahContent';
import { VerseActions } from './VerseActions';
import { VerseNotes } from './VerseNotes';
import { VerseWords } from './VerseWords';
import { WordGlossCard } from './WordGlossCard';

/** `wordIndex` is null when the user pressed the verse as a whole. */
export type VerseSelection = VerseKey & { wordIndex: number | null };

type SelectionProps = { selection: VerseSelection; onSelect: (selection: VerseSelection) => void };

function VerseDetails(props: SelectionProps & { content: SurahContent }): ReactElement {
  const { selection, onSelect, content } = props;
  const { wordIndex } = selection;
  const { fontId } = content;
  const fontSize = useQuranFontSize();
  const verse = getNumberedEntry(content.verses, selection.verse, 'verse');
  const highlight =
    wordIndex === null
      ? null
      : { ...selection, words: { first: wordIndex, endExclusive: wordIndex + 1 } };
  return (
    <>
      {wordIndex !== null && <WordGlossCard verse={verse} wordIndex={wordIndex} fontId={fontId} />}
      <QuranText fontId={fontId} fontSize={fontSize}>
        <VerseWords verse={verse} fontId={fontId} highlight={highlight} onSelect={onSelect} />
      </QuranText>
      <VerseNotes content={content} verse={selection.verse} />
    </>
  );
}

/** One verse with its actions, translation and commentary, and the gloss of a pressed word. */
export function VerseSheet(props: SelectionProps & Omit<SheetProps, 'title'>): ReactElement {
  const { selection, onSelect, isOpen, onClose } = props;
  const { getVerseName } = useQuranNames();
  const query = useSurahContent({
    surah: selection.surah,
    translationId: useQuotedTranslationId(),
    hasTransliteration: useReaderSettingsStore(settings => settings.showTransliteration),
    hasCommentary: true,
  });
  return (
    <Sheet title={getVerseName(selection)} isOpen={isOpen} onClose={onClose}>
      <VerseActions surah={selection.surah} verse={selection.verse} onCloseSheet={onClose} />
      <QueryView query={query} skeletonHeights={[120, 96, 140]}>
        {content => <VerseDetails content={content} selection={selection} onSelect={onSelect} />}
      </QueryView>
    </Sheet>
  );
}
