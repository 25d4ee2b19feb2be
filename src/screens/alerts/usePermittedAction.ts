import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../store/toastStore';

/** Returns a function that asks for the notification permission, then runs `action` or says why not. */
export function usePermittedAction(): (action?: () => void | Promise<void>) => void {
  const { t } = useTranslation('alerts');
  const { notifications } = useServices();
  const showError = useErrorToast();

  async function runIfPermitted(action?: () => void | Promise<void>): Promise<void> {
    if (await notifications.requestPermission()) await action?.();
    else showToast(t('notificationsBlocked'), 'error');
  }

  return action => void runIfPermitted(action).catch(showError);
}
