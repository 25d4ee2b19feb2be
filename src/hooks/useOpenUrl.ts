import { getLegalPagePath, type LegalPage } from '../features/accounts/legalPages';
import { useTheme } from '../theme/useTheme';
import { useErrorToast } from './useErrorToast';
import { useServices } from './useServices';

/** Opens pages outside the app, and shows a toast if the phone cannot. */
export function useOpenUrl(): {
  openLegalPage: (page: LegalPage) => void;
  openStorePage: () => void;
} {
  const { links, settings } = useServices();
  const { language } = useTheme();
  const showError = useErrorToast();
  const openUrl = (url: string): void => void links.openUrl(url).catch(showError);
  return {
    openLegalPage: page => openUrl(settings.inviteBaseUrl + getLegalPagePath(page, language)),
    openStorePage: () => openUrl(settings.storeUrl),
  };
}
