import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTitle } from '../../components/molecules/PageTitle';
import { useDateSubtitle } from '../../hooks/useDateSubtitle';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { useTheme } from '../../theme/useTheme';
import { InboxButton } from './InboxButton';

export function Greeting(): ReactElement {
  const { t } = useTranslation('home');
  const { displayName } = useProfile();
  const dateSubtitle = useDateSubtitle(useToday());
  // In large text, a full name takes up to three more lines and pushes "+1" under the dock.
  const title = useTheme().isLargeText ? t('shortGreeting') : t('greeting', { name: displayName });
  return <PageTitle title={title} subtitle={dateSubtitle} actions={<InboxButton />} />;
}
