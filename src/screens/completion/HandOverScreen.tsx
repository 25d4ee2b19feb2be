import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { RadioMark } from '../../components/atoms/RadioMark';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { PageTitle } from '../../components/molecules/PageTitle';
import { MemberList } from '../../components/organisms/MemberList';
import { Screen } from '../../components/organisms/Screen';
import type { Member } from '../../features/groups/group';
import { useGroup } from '../../hooks/useGroups';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';

export function HandOverScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { groups } = useServices();
  const group = useGroup(groupId).data;
  const [chosen, setChosen] = useState<Member | null>(null);
  const transfer = useServerAction(groups.transferClosingPrayer);

  const footer = chosen && (
    <>
      <ErrorBanner error={transfer.error} />
      <Button
        label={t('handOverTo', { name: chosen.displayName })}
        isBusy={transfer.isPending}
        onPress={() =>
          transfer.mutate(
            { groupId, userId: chosen.userId },
            { onSuccess: () => navigation.goBack() },
          )
        }
      />
    </>
  );

  return (
    <Screen header={{ title: group?.title }} footer={footer} hasOwnScroll>
      <MemberList
        groupId={groupId}
        header={<PageTitle title={t('handOverTitle')} subtitle={t('handOverHint')} />}
        getRowProps={member => {
          if (member.userId === group?.closingHolderId) return { subtitle: t('closingPrayer') };
          const isChosen = member.userId === chosen?.userId;
          return {
            role: 'radio',
            'aria-checked': isChosen,
            trailing: <RadioMark isChecked={isChosen} />,
            onPress: () => setChosen(member),
          };
        }}
      />
    </Screen>
  );
}
