import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import type { Group } from '../../features/groups/group';
import { calculatePercent } from '../../features/groups/unitProgress';
import type { Disclosure } from '../../hooks/useDisclosure';
import { useMyGroups } from '../../hooks/useGroups';
import { useServices } from '../../hooks/useServices';
import { useGroupAction } from '../../hooks/useUnitAction';

export function DeleteGroupSheet({
  group,
  sheet,
}: {
  group: Group;
  sheet: Disclosure;
}): ReactElement {
  const { t } = useTranslation('groupTools');
  const navigation = useNavigation();
  const { groups } = useServices();
  const rounds = useMyGroups().data?.filter(({ seriesId }) => seriesId === group.seriesId) ?? [];
  const deletion = useGroupAction(groups.deleteGroup, {
    onSuccess: () => navigation.dispatch(StackActions.popToTop()),
  });
  const sentences = [
    t('deleteMessage', { title: group.title, percent: calculatePercent(group) }),
    rounds.length > 1 && t('deleteOneRound'),
  ];
  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('deleteTitle')}
      message={sentences.filter(Boolean).join(' ')}
      error={deletion.error}
      actions={[
        {
          label: t('delete'),
          variant: 'danger',
          isBusy: deletion.isPending,
          onPress: () => deletion.mutate({ groupId: group.id }),
        },
      ]}
    />
  );
}
