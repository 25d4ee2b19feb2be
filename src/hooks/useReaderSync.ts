import { markSetSchema, mergeMarkSets } from '../features/preferences/markSet';
import type { Bookmarks } from '../features/reader/bookmarks';
import { positionSchema, type Position } from '../features/reader/position';
import { useBookmarkStore } from '../store/bookmarkStore';
import { usePositionStore } from '../store/positionStore';
import { usePreferenceSync, type SyncedPreference } from './usePreferenceSync';

const POSITION: SyncedPreference<Position> = {
  name: 'position',
  store: usePositionStore,
  schema: positionSchema,
};

const BOOKMARKS: SyncedPreference<Bookmarks> = {
  name: 'bookmarks',
  store: useBookmarkStore,
  schema: markSetSchema,
  merge: mergeMarkSets,
};

/** Makes the reading position and the bookmarks follow the account. */
export function useReaderSync(): void {
  usePreferenceSync(POSITION);
  usePreferenceSync(BOOKMARKS);
}
