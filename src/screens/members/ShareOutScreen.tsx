import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { Icon } from '../../components/atoms/Icon';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { ListRow, type ListRowProps } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { MAX_MEMBER_COUNT } from '../../features/groups/group';
import { useGroupWithUnits, useMembers } from '../../hooks/useGroups';
import { useGroupText } from '../../hooks/useGroupText';
import { useServices } from '../../hooks/useServices';
import { useUnitAction } from '../../hooks/useUnitAction';
import { showToast } from '../../store/toastStore';
import { MemberList } from './MemberList';

function getCheckboxProps(isChecked: boolean, onPress: () => void): Partial<ListRowProps> {
  return {
    role: 'checkbox',
    'aria-checked': isChecked,
    trailing: (
      <Icon
        icon={isChecked ? SquareCheck : Square}
        color={isChecked ? 'brand' : 'outline'}
        size={26}
      />
    ),
    onPress,
  };
}

export function ShareOutScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation(['groupTools', 'groups']);
  const navigation = useNavigation();
  const { groups } = useServices();
  const { getFreeText } = useGroupText();
  const { group, units = [] } = useGroupWithUnits(groupId).data ?? {};
  const memberIds = useMembers(groupId, MAX_MEMBER_COUNT).data?.map(member => member.userId) ?? [];
  const [chosenIds, setChosenIds] = useState(new Set<string>());
  const shareOut = useUnitAction(groups.shareOutUnits, {
    onSuccess: () => showToast(t('sharedOut')),
  });
  const userIds = memberIds.filter(userId => chosenIds.has(userId));
  const holderIds = new Set(
    units.filter(unit => unit.guestName === null).map(unit => unit.holderId),
  );
  const idsWithoutPart = memberIds.filter(userId => !holderIds.has(userId));

  /** A checkbox that chooses exactly `presetIds`, or nobody. */
  function getPresetProps(presetIds: string[]): Partial<ListRowProps> {
    const isChosen =
      userIds.length > 0 &&
      userIds.length === presetIds.length &&
      presetIds.every(userId => chosenIds.has(userId));
    return getCheckboxProps(isChosen, () => setChosenIds(new Set(isChosen ? [] : presetIds)));
  }

  function toggleMember(userId: string): void {
    const nextIds = new Set(chosenIds);
    if (!nextIds.delete(userId)) nextIds.add(userId);
    setChosenIds(nextIds);
  }

  const footer = userIds.length > 0 && (
    <>
      <ErrorBanner error={shareOut.error} />
      <Button
        label={t('shareOutConfirm', { count: userIds.length })}
        isBusy={shareOut.isPending}
        onPress={() =>
          shareOut.mutate({ groupId, userIds }, { onSuccess: () => navigation.goBack() })
        }
      />
    </>
  );

  return (
    <Screen
      header={{ title: group?.title, subtitle: group && getFreeText(group) }}
      footer={footer}
      hasOwnScroll
    >
      <MemberList
        groupId={groupId}
        header={
          <>
            <PageTitle title={t('shareOut')} subtitle={t('shareOutHint')} />
            <ListSection>
              <ListRow icon={Users} title={t('everyone')} {...getPresetProps(memberIds)} />
              {idsWithoutPart.length > 0 && idsWithoutPart.length < memberIds.length && (
                <ListRow
                  icon={UserPlus}
                  title={t('everyoneWithoutPart')}
                  subtitle={t('groups:memberCount', { count: idsWithoutPart.length })}
                  {...getPresetProps(idsWithoutPart)}
                />
              )}
            </ListSection>
          </>
        }
        getRowProps={({ userId }) =>
          getCheckboxProps(chosenIds.has(userId), () => toggleMember(userId))
        }
      />
    </Screen>
  );
}
