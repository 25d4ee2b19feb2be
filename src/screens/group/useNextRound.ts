import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/atoms/Button';
import type { Group } from '../../features/groups/group';
import { findLaterRound } from '../../features/groups/rounds';
import { useMyGroups } from '../../hooks/useGroups';
import { useOpenGroup } from '../../hooks/useOpenGroup';
import { useSession } from '../../hooks/useSession';

/** The action that opens the user's later round, or lets the creator start one; otherwise null. */
export function useNextRound(group: Group): Pick<ButtonProps, 'label' | 'onPress'> | null {
  const { t } = useTranslation('groupTools');
  const navigation = useNavigation();
  const openGroup = useOpenGroup();
  const { userId } = useSession();
  const laterRound = findLaterRound(group, useMyGroups().data ?? []);

  if (laterRound) {
    return {
      label: t('openRound', { number: laterRound.roundNumber }),
      onPress: () => openGroup(laterRound.id),
    };
  }
  if (group.creatorId !== userId) return null;
  return {
    label: t('nextRound'),
    onPress: () => navigation.navigate('NextRound', { groupId: group.id }),
  };
}
