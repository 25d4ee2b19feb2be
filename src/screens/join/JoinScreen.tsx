import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { Banner } from '../../components/molecules/Banner';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { QueryView } from '../../components/molecules/QueryView';
import { Screen } from '../../components/organisms/Screen';
import { AppError, getErrorReason, isTransientError } from '../../features/errors/AppError';
import type { GroupPreview } from '../../features/groups/group';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJoinGroup } from '../../hooks/useJoinGroup';
import { useServices } from '../../hooks/useServices';
import { GroupPreviewCard } from './GroupPreviewCard';

/** `preview` is given when the previous screen has already looked the code up. */
type Props = StaticScreenProps<{ inviteCode: string; preview?: GroupPreview }>;

export function JoinScreen({ route }: Props): ReactElement {
  const { inviteCode, preview: knownPreview } = route.params;
  const { t } = useTranslation(['groups', 'errors']);
  const navigation = useNavigation();
  const { groups } = useServices();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: ['groupPreview', inviteCode, isOnline],
    queryFn: () =>
      isOnline ? groups.getGroupPreview({ inviteCode }) : Promise.reject(new AppError('offline')),
    initialData: knownPreview,
    staleTime: Infinity,
    gcTime: 0,
  });
  const openGroup = (groupId: string): void =>
    navigation.dispatch(StackActions.replace('Group', { groupId }));
  const join = useJoinGroup(openGroup);
  const preview = query.data;

  const isClosed = preview?.status === 'completed' && !preview.isMember;
  const footer = preview && !isClosed && (
    <>
      <ErrorBanner error={join.error} />
      {preview.isMember ? (
        <Button label={t('openGroup')} onPress={() => openGroup(preview.id)} />
      ) : (
        <Button
          label={t('join')}
          isBusy={join.isPending}
          onPress={() => join.mutate({ inviteCode })}
        />
      )}
    </>
  );

  return (
    <Screen header={{ title: t('joinTitle') }} footer={footer}>
      {preview?.isMember && <Banner message={t('alreadyMember')} />}
      {isClosed && <Banner message={t('joinCompleted')} />}
      {query.error && !isTransientError(query.error) ? (
        <EmptyState
          icon={Ticket}
          message={t(`errors:${getErrorReason(query.error)}`)}
          action={{
            label: t('enterCode'),
            onPress: () => navigation.dispatch(StackActions.replace('EnterCode')),
          }}
        />
      ) : (
        <QueryView query={query} skeletonHeights={[320, 180]}>
          {group => <GroupPreviewCard preview={group} label={t('invited')} />}
        </QueryView>
      )}
    </Screen>
  );
}
