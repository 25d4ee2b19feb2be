import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { PlaybackState } from '../features/recitation/playbackState';
import type { DownloadQueue } from '../services/downloadQueue';
import type { PlaybackController } from '../services/playback';

export type Recitation = { playback: PlaybackController; downloadQueue: DownloadQueue };

export const RecitationContext = createContext<Recitation | null>(null);

export function useRecitation(): Recitation {
  const recitation = useContext(RecitationContext);
  if (!recitation) throw new Error('useRecitation requires a RecitationProvider.');
  return recitation;
}

/** Re-renders when the result of `selector` changes. */
export function usePlaybackState<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(useRecitation().playback.store, selector);
}
