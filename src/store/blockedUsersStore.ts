import { blockedUsersSchema } from '../features/discover/blockedUsers';
import { createPersistedStore } from './createPersistedStore';

export const useBlockedUsersStore = createPersistedStore(
  { key: 'blockedUsers', version: 1, schema: blockedUsersSchema },
  { userIds: [], displayNames: {}, updatedAt: 0 },
);
