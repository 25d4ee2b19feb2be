import { INITIAL_POSITION, positionSchema } from '../features/reader/position';
import { createPersistedStore } from './createPersistedStore';

/** The position of the user's own reading. A group's part resumes from its page count instead. */
export const usePositionStore = createPersistedStore(
  { key: 'position', version: 1, schema: positionSchema },
  INITIAL_POSITION,
);
