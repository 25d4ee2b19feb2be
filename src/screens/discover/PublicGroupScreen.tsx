import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { Screen } from '../../components/organisms/Screen';
import type { Group } from '../../features/groups/group';
import { useJoinGroup } from '../../hooks/useJoinGroup';
import { GroupPreviewCard } from '../join/GroupPreviewCard';

/** A group of Discover that the user has not joined. */
export function PublicGroupScreen({ route }: StaticScreenProps<{ group: Group }>): ReactElement {
  const { group } = route.params;
  const { t } = useTranslation(['discover', 'groups']);
  const navigation = useNavigation();
  const join = useJoinGroup(groupId =>
    navigation.dispatch(StackActions.replace('Group', { groupId })),
  );
  const openReport = (): void =>
    navigation.navigate('Report', {
      groupId: group.id,
      subjectName: group.title,
      creator: { userId: group.creatorId, displayName: group.creatorName },
    });

  return (
    <Screen
      header={{ title: t('groups:joinTitle') }}
      footer={
        <>
          <ErrorBanner error={join.error} />
          <Button
            label={t('groups:join')}
            isBusy={join.isPending}
            onPress={() => join.mutate({ groupId: group.id })}
          />
        </>
      }
    >
      <GroupPreviewCard preview={group} label={t('publicGroup')} />
      <AppText variant="caption" color="textMuted" isCentered>
        {t('nameNotice')}
      </AppText>
      <Button
        variant="plain"
        size="small"
        icon={Flag}
        label={t('reportOrBlock')}
        onPress={openReport}
      />
    </Screen>
  );
}
