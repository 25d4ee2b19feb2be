import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { sendReminders } from '../../services/sendReminders';
import { showToast } from '../../store/toastStore';

export type Reminders = {
  send: (userIds: string[]) => void;
  pendingUserIds: string[];
  remindedUserIds: string[];
};

/** Sends members the creator's private reminder, and reports the result in a toast. */
export function useReminders(groupId: string): Reminders {
  const { t } = useTranslation('groupTools');
  const { groups } = useServices();
  const [remindedUserIds, setRemindedUserIds] = useState<string[]>([]);
  const action = useServerAction(
    (userIds: string[]) =>
      sendReminders(
        userIds,
        userId => groups.remindMember({ groupId, userId }),
        userId => setRemindedUserIds(previous => [...previous, userId]),
      ),
    { onSuccess: () => showToast(t('reminded')), onError: useErrorToast() },
  );
  return {
    send: action.mutate,
    pendingUserIds: action.isPending ? action.variables : [],
    remindedUserIds,
  };
}
