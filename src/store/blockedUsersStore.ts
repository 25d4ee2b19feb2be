import { blockedUsersSchema, NO_BLOCKED_USERS } from '../features/discover/blockedUsers';
import { createPersistedStore } from './createPersistedStore';

export const useBlockedUsersStore = createPersistedStore(
  { key: 'blockedUsers', version: 1, schema: blockedUsersSchema },
  NO_BLOCKED_USERS,
);
