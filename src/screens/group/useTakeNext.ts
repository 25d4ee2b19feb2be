import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/atoms/Button';
import type { Group } from '../../features/groups/group';
import { hasWholeJuzUnits } from '../../features/groups/planUnits';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useOpenGroup } from '../../hooks/useOpenGroup';
import { useServices } from '../../hooks/useServices';
import { useUnitAction } from '../../hooks/useUnitAction';
import { createId } from '../../services/createId';

/** The action that takes the series' next free unit and opens it; null if there can be none. */
export function useTakeNext(
  group: Group,
): Pick<ButtonProps, 'label' | 'isBusy' | 'onPress'> | null {
  const { t } = useTranslation('groupTools');
  const navigation = useNavigation();
  const openGroup = useOpenGroup();
  const { groups } = useServices();
  // Renewed only after a success, so a retry after a lost response takes no second unit.
  const [operationId, setOperationId] = useState(createId);
  const take = useUnitAction(groups.takeNextFreeUnit, {
    onError: useErrorToast(),
    onSuccess: ({ units: [unit] }) => {
      setOperationId(createId());
      // The user may have left the screen during a slow call.
      if (!unit || !navigation.isFocused()) return;
      // The take can move the user to another round and end their membership of this one.
      if (unit.groupId !== group.id) openGroup(unit.groupId);
      navigation.navigate('Juz', { groupId: unit.groupId, index: unit.index });
    },
  });

  if (group.freeUnitCount === 0 && !group.autoStartNextRound) return null;
  return {
    label: t(hasWholeJuzUnits(group) ? 'takeNextJuz' : 'takeNextPart'),
    isBusy: take.isPending,
    onPress: () => take.mutate({ groupId: group.id, operationId }),
  };
}
