import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../hooks/useGroups';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { MemberPicker } from '../members/MemberPicker';

export function HandOverScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { groups } = useServices();
  const group = useGroup(groupId).data;
  const transfer = useServerAction(groups.transferClosingPrayer);
  return (
    <MemberPicker
      groupId={groupId}
      title={t('handOverTitle')}
      subtitle={t('handOverHint')}
      excluded={{ userId: group?.closingHolderId, note: t('closingPrayer') }}
      action={transfer}
      getConfirmLabel={name => t('handOverTo', { name })}
      onConfirm={userId =>
        transfer.mutate({ groupId, userId }, { onSuccess: () => navigation.goBack() })
      }
    />
  );
}
