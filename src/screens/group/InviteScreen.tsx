import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ButtonRow } from '../../components/molecules/ButtonRow';
import { PageTitle } from '../../components/molecules/PageTitle';
import { QueryView } from '../../components/molecules/QueryView';
import { Screen } from '../../components/organisms/Screen';
import { buildInviteLink, formatInviteCode } from '../../features/groups/inviteCode';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useGroup } from '../../hooks/useGroups';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { showToast } from '../../store/toastStore';
import { InviteCard } from './InviteCard';
import { ResetCodeButton } from './ResetCodeButton';

/** Keeps the two halves of a code in order inside Arabic text. */
const LEFT_TO_RIGHT_MARK = '\u200e';

export function InviteScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const navigation = useNavigation();
  const { settings, share, clipboard } = useServices();
  const { userId } = useSession();
  const showError = useErrorToast();
  const query = useGroup(route.params.groupId);
  const group = query.data;
  const pageTitle = (
    <PageTitle title={t('inviteTitle')} subtitle={query.error ? undefined : t('inviteHint')} />
  );

  if (!group) {
    return (
      <Screen header={{}}>
        {pageTitle}
        <QueryView query={query} skeletonHeights={[360, 56]}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const link = buildInviteLink(settings.inviteBaseUrl, group.inviteCode);
  const code = LEFT_TO_RIGHT_MARK + formatInviteCode(group.inviteCode);
  const message = t('inviteMessage', { title: group.title, link, code });

  function copyLink(): void {
    clipboard.writeText(link);
    showToast(t('common:copied'));
  }

  return (
    <Screen
      header={{ title: group.title }}
      footer={
        <Button
          icon={Share}
          label={t('shareLink')}
          onPress={() => share.shareText(message).catch(showError)}
        />
      }
    >
      {pageTitle}
      <InviteCard link={link} code={code} />
      <ButtonRow
        buttons={[
          { label: t('copyLink'), onPress: copyLink },
          {
            label: t('openGroup'),
            onPress: () => navigation.dispatch(StackActions.popTo('Group', { groupId: group.id })),
          },
        ]}
      />
      {group.creatorId === userId && <ResetCodeButton groupId={group.id} />}
    </Screen>
  );
}
