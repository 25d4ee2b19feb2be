import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { HeroCard } from '../../components/molecules/HeroCard';
import { InviteQrCode } from './InviteQrCode';

export function InviteCard({ link, code }: { link: string; code: string }): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <HeroCard>
      <InviteQrCode link={link} />
      <Column gap="xxs">
        <AppText variant="label" color="heroAccent" maxScale={1.5} isCentered>
          {t('inviteCode')}
        </AppText>
        <AppText selectable variant="headline" color="onHero" isCentered>
          {code}
        </AppText>
        <AppText selectable variant="caption" color="onHeroMuted" maxScale={1.3} isCentered>
          {link}
        </AppText>
      </Column>
    </HeroCard>
  );
}
