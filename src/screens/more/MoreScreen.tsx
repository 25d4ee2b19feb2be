import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import { HeroCard } from '../../components/molecules/HeroCard';
import { ListSection } from '../../components/molecules/ListSection';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { useProfile } from '../../hooks/useProfile';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';
import { ThemeRow } from './ThemeRow';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const profile = useProfile();
  return (
    <Screen>
      <PageTitle title={t('common:tabMore')} />
      <HeroCard>
        <Row gap="md">
          <Avatar name={profile.displayName} size={56} />
          <Column isFlexible>
            <AppText variant="title" color="onHero">
              {profile.displayName}
            </AppText>
            <AppText variant="caption" color="onHeroMuted" numberOfLines={1}>
              {profile.email}
            </AppText>
          </Column>
        </Row>
      </HeroCard>
      <ListSection title={t('preferences')}>
        <LanguageRow />
        <ThemeRow />
      </ListSection>
      <ListSection title={t('account')}>
        <SignOutRow />
      </ListSection>
    </Screen>
  );
}
