import { useState } from 'react';
import { isSameVerse, type VerseKey } from '../../../features/quran/verses';
import { needsOpeningMark } from '../../../features/reader/highlight';
import { useHighlightStore } from '../../../store/highlightStore';

/** Returns the verse that the mushaf opened at, until the cursor leaves it or it is recited. */
export function useMarkedVerse(cursorVerse: VerseKey): VerseKey | null {
  const [markedVerse, setMarkedVerse] = useState(
    needsOpeningMark(cursorVerse) ? cursorVerse : null,
  );
  const isRecited = useHighlightStore(
    ({ highlight }) => !!highlight && !!markedVerse && isSameVerse(highlight, markedVerse),
  );
  if (markedVerse && (isRecited || !isSameVerse(cursorVerse, markedVerse))) setMarkedVerse(null);
  return markedVerse;
}
