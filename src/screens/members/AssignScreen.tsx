import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupType, Unit } from '../../features/groups/group';
import { useGroupText } from '../../hooks/useGroupText';
import { useServices } from '../../hooks/useServices';
import { useUnitAction } from '../../hooks/useUnitAction';
import { MemberPicker } from './MemberPicker';

type Props = StaticScreenProps<{ type: GroupType; unit: Unit }>;

export function AssignScreen({ route }: Props): ReactElement {
  const { type, unit } = route.params;
  const { groupId, id: unitId } = unit;
  const { getPartName } = useGroupText();
  const { t } = useTranslation('groupTools');
  const navigation = useNavigation();
  const { groups } = useServices();
  const assignment = useUnitAction(groups.assignUnit);
  return (
    <MemberPicker
      groupId={groupId}
      title={t('assignTitle')}
      subtitle={getPartName(type, unit)}
      action={assignment}
      getConfirmLabel={name => t('assignTo', { name })}
      onConfirm={userId =>
        assignment.mutate({ groupId, unitId, userId }, { onSuccess: () => navigation.goBack() })
      }
    />
  );
}
