import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import type { Group } from '../../features/groups/group';
import { calculatePercent } from '../../features/groups/unitProgress';
import type { Disclosure } from '../../hooks/useDisclosure';
import { useMyGroups } from '../../hooks/useGroups';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useGroupAction } from '../../hooks/useUnitAction';

type Props = { group: Group; exit: 'leave' | 'delete'; sheet: Disclosure };

/** Confirms leaving or deleting `group`, and returns to the tabs afterwards. */
export function ExitGroupSheet({ group, exit, sheet }: Props): ReactElement {
  const { t } = useTranslation('groupTools');
  const navigation = useNavigation();
  const { groups } = useServices();
  const { userId } = useSession();
  const rounds = useMyGroups().data?.filter(({ seriesId }) => seriesId === group.seriesId) ?? [];
  const action = useGroupAction(exit === 'leave' ? groups.leaveGroup : groups.deleteGroup, {
    onSuccess: () => {
      if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
    },
  });
  const sentences =
    exit === 'leave'
      ? [
          t(group.status === 'active' ? 'leaveMessage' : 'leaveCompleted'),
          group.creatorId === userId && t('leaveAsCreator'),
        ]
      : [
          t('deleteMessage', { title: group.title, percent: calculatePercent(group) }),
          rounds.length > 1 && t('deleteOneRound'),
        ];

  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t(`${exit}Title`)}
      message={sentences.filter(Boolean).join(' ')}
      error={action.error}
      actions={[
        {
          label: t(exit),
          variant: 'danger',
          isBusy: action.isPending,
          onPress: () => action.mutate({ groupId: group.id }),
        },
      ]}
    />
  );
}
