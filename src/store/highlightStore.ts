import { create } from 'zustand';
import type { Highlight } from '../features/reader/highlight';

/** The player writes the recited position here; the reader draws and follows it. */
export const useHighlightStore = create<{ highlight: Highlight | null }>()(() => ({
  highlight: null,
}));

export function setHighlight(highlight: Highlight | null): void {
  useHighlightStore.setState({ highlight });
}
