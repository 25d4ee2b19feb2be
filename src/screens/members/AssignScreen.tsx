import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnitReference } from '../../features/groups/groupRequests';
import { useServices } from '../../hooks/useServices';
import { useUnitAction } from '../../hooks/useUnitAction';
import { MemberPicker } from './MemberPicker';

type Props = StaticScreenProps<UnitReference & { partName: string }>;

export function AssignScreen({ route }: Props): ReactElement {
  const { groupId, unitId, partName } = route.params;
  const { t } = useTranslation('groupTools');
  const navigation = useNavigation();
  const { groups } = useServices();
  const assignment = useUnitAction(groups.assignUnit);
  return (
    <MemberPicker
      groupId={groupId}
      title={t('assignTitle')}
      subtitle={partName}
      action={assignment}
      getConfirmLabel={name => t('assignTo', { name })}
      onConfirm={userId =>
        assignment.mutate({ groupId, unitId, userId }, { onSuccess: () => navigation.goBack() })
      }
    />
  );
}
