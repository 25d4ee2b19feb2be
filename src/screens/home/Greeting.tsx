import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTitle } from '../../components/molecules/PageTitle';
import { useHijriDate } from '../../hooks/useHijriDate';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { useTheme } from '../../theme/useTheme';
import { InboxButton } from './InboxButton';

export function Greeting(): ReactElement {
  const { t } = useTranslation('home');
  const { displayName } = useProfile();
  const { language, fontScale } = useTheme();
  const date = formatDate(useToday(), 'weekdayDayMonth', language);
  const hijriDate = useHijriDate();
  return (
    <PageTitle
      title={t('greeting', { name: displayName })}
      subtitle={[date, hijriDate].join(fontScale > 1 ? '\n' : ' · ')}
      actions={<InboxButton />}
    />
  );
}
