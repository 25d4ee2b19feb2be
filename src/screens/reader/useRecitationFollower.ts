import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { shouldFollow, type Highlight } from '../../features/reader/highlight';
import { useHighlightStore } from '../../store/highlightStore';
import type { ReaderCursor } from './useReaderCursor';

/** Calls `onFollow` for each highlight step that the view should follow. A step causes no render. */
export function useRecitationFollower(
  { verse, controls }: ReaderCursor,
  onFollow: (highlight: Highlight) => void,
): void {
  const isFocused = useIsFocused();
  const handleStep = useEffectEvent((previous: Highlight | null, next: Highlight | null) => {
    if (!next || !isFocused || controls.isUserScrolling()) return;
    if (shouldFollow(verse, previous, next)) onFollow(next);
  });
  useEffect(
    () =>
      useHighlightStore.subscribe((state, previousState) =>
        handleStep(previousState.highlight, state.highlight),
      ),
    [],
  );
}
