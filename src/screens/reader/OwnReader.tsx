import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { VerseKey } from '../../features/quran/verses';
import { movePosition } from '../../features/reader/position';
import { useServices } from '../../hooks/useServices';
import { usePositionStore } from '../../store/positionStore';
import { ReaderLayout } from './ReaderLayout';
import { useReaderCursor } from './useReaderCursor';

/** Reading outside a group. It saves the position as it changes. */
export function OwnReader({ requestedVerse }: { requestedVerse: VerseKey | null }): ReactElement {
  const { clock } = useServices();
  const [savedPosition] = useState(usePositionStore.getState);
  const [mode, setMode] = useState(savedPosition.mode);
  const cursor = useReaderCursor(requestedVerse ?? savedPosition);
  const { verse } = cursor;
  const hasSaved = useRef(false);

  useEffect(() => {
    // Merely opening the reader must not outdate a newer position that has yet to sync.
    if (!hasSaved.current && verse === savedPosition && mode === savedPosition.mode) return;
    hasSaved.current = true;
    usePositionStore.setState(position => movePosition(position, verse, mode, clock.now()));
  }, [verse, mode, savedPosition, clock]);

  return <ReaderLayout cursor={cursor} mode={mode} onModeChange={setMode} isDwellCounted />;
}
