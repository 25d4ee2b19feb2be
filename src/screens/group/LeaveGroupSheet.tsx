import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import type { Group } from '../../features/groups/group';
import type { Disclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useGroupAction } from '../../hooks/useUnitAction';

export function LeaveGroupSheet({
  group,
  sheet,
}: {
  group: Group;
  sheet: Disclosure;
}): ReactElement {
  const { t } = useTranslation('groupTools');
  const navigation = useNavigation();
  const { groups } = useServices();
  const { userId } = useSession();
  const departure = useGroupAction(groups.leaveGroup, {
    onSuccess: () => navigation.dispatch(StackActions.popToTop()),
  });
  const sentences = [
    t(group.status === 'active' ? 'leaveMessage' : 'leaveCompleted'),
    group.creatorId === userId && t('leaveAsCreator'),
  ];
  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('leaveTitle')}
      message={sentences.filter(Boolean).join(' ')}
      error={departure.error}
      actions={[
        {
          label: t('leave'),
          variant: 'danger',
          isBusy: departure.isPending,
          onPress: () => departure.mutate({ groupId: group.id }),
        },
      ]}
    />
  );
}
