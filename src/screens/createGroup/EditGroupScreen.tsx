import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/molecules/QueryView';
import { Screen } from '../../components/organisms/Screen';
import { useGroup } from '../../hooks/useGroups';
import { EditGroupForm } from './EditGroupForm';

export function EditGroupScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation('groupTools');
  const query = useGroup(route.params.groupId);
  if (query.data) return <EditGroupForm group={query.data} />;
  return (
    <Screen header={{ title: t('edit') }}>
      <QueryView query={query} skeletonHeights={[84, 160, 72]}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
