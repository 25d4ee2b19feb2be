import type { PlaybackRequest } from '../services/playback';
import { useRecitation } from './useRecitation';

/** Returns a stable function that plays from `first`, up to `last` if it is given. */
export function useStartPlayback(): (request: PlaybackRequest) => void {
  return useRecitation().playback.start;
}
