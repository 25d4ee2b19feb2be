import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorReason } from '../features/errors/AppError';
import { showToast } from '../store/toastStore';

/** Returns a function that tells the user the cause of an error. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation('errors');
  return useCallback(error => showToast(t(getErrorReason(error)), 'error'), [t]);
}
