import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTitle } from '../../components/molecules/PageTitle';
import { useDateSubtitle } from '../../hooks/useDateSubtitle';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { InboxButton } from './InboxButton';

export function Greeting(): ReactElement {
  const { t } = useTranslation('home');
  const { displayName } = useProfile();
  const dateSubtitle = useDateSubtitle(useToday());
  return (
    <PageTitle
      title={t('greeting', { name: displayName })}
      subtitle={dateSubtitle}
      actions={<InboxButton />}
    />
  );
}
