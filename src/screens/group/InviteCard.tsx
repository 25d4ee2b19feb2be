import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { HeroCard } from '../../components/molecules/HeroCard';
import type { Group } from '../../features/groups/group';
import { buildInviteLink, formatInviteCode } from '../../features/groups/inviteCode';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../store/toastStore';
import { InviteQrCode } from './InviteQrCode';

/** Keeps the two halves of a code in order inside Arabic text. */
const LEFT_TO_RIGHT_MARK = '\u200e';

export function InviteCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const { settings, share, clipboard } = useServices();
  const showError = useErrorToast();
  const link = buildInviteLink(settings.inviteBaseUrl, group.inviteCode);
  const code = LEFT_TO_RIGHT_MARK + formatInviteCode(group.inviteCode);

  function copyLink(): void {
    clipboard.writeText(link);
    showToast(t('common:copied'));
  }

  return (
    <>
      <HeroCard>
        <InviteQrCode link={link} />
        <AppText variant="label" color="heroAccent" isCentered>
          {t('inviteCode')}
        </AppText>
        <AppText selectable variant="headline" color="onHero" isCentered>
          {code}
        </AppText>
        <AppText selectable variant="caption" color="onHeroMuted" isCentered>
          {link}
        </AppText>
      </HeroCard>
      <Column gap="xs">
        <Button
          icon={Share}
          label={t('shareLink')}
          onPress={() =>
            share.shareText(t('inviteMessage', { title: group.title, link, code })).catch(showError)
          }
        />
        <Button variant="tonal" icon={Copy} label={t('copyLink')} onPress={copyLink} />
      </Column>
    </>
  );
}
