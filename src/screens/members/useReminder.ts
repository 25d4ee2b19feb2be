import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { MemberReference } from '../../features/groups/groupRequests';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../store/toastStore';

/** Sends a member the creator's private reminder, and reports the result in a toast. */
export function useReminder(): UseMutationResult<void, unknown, MemberReference> {
  const { t } = useTranslation('groupTools');
  const { groups } = useServices();
  return useServerAction(groups.remindMember, {
    onSuccess: () => showToast(t('reminded')),
    onError: useErrorToast(),
  });
}
