import { useAccountReminderSync } from '../hooks/useAccountReminderSync';
import { useBlockedUsersSync } from '../hooks/useBlockedUsers';
import { useJawshanSync } from '../hooks/useJawshan';
import { usePlanSync } from '../hooks/usePlanSync';
import { useReaderSync } from '../hooks/useReaderSync';
import { useProfileSync } from './useProfileSync';
import { usePushMessages } from './usePushMessages';

/** The background work of a signed-in user. A component of its own, so it re-renders no screen. */
export function SessionEffects(): null {
  useProfileSync();
  usePushMessages();
  useAccountReminderSync();
  usePlanSync();
  useReaderSync();
  useJawshanSync();
  useBlockedUsersSync();
  return null;
}
