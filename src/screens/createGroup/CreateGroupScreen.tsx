import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { Deferred } from '../../components/atoms/Deferred';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { FormField } from '../../components/molecules/FormField';
import { DiscardGuard } from '../../components/organisms/DiscardGuard';
import { Screen } from '../../components/organisms/Screen';
import type { Visibility } from '../../features/groups/group';
import { createGroupSchema, DEFAULT_GROUP_SETTINGS } from '../../features/groups/groupRequests';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { createId } from '../../services/createId';
import { ReadingFields } from './ReadingFields';
import { SettingsFields } from './SettingsFields';

type Props = StaticScreenProps<{ visibility: Visibility } | undefined>;

export function CreateGroupScreen({ route }: Props): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { groups, notifications } = useServices();
  // One id for the form, so a retry after a lost response creates no second group.
  const [operationId] = useState(createId);
  const form = useForm({
    resolver: zodResolver(createGroupSchema),
    defaultValues: { ...DEFAULT_GROUP_SETTINGS, title: '', ...route.params },
  });
  const { control, handleSubmit, formState } = form;
  const creation = useServerAction(groups.createGroup);
  const submit = handleSubmit(values => creation.mutate({ ...values, operationId }));
  const groupId = creation.data?.groupId;

  // An effect, so that the discard guard is off before the screen is replaced.
  useEffect(() => {
    if (!groupId) return;
    navigation.dispatch(StackActions.replace('Group', { groupId }));
    navigation.navigate('Invite', { groupId });
    void notifications.requestPermission();
  }, [groupId, navigation, notifications]);

  return (
    <Screen
      header={{ title: t('newGroup') }}
      footer={
        <>
          <ErrorBanner error={creation.error} />
          <Button label={t('create')} isBusy={creation.isPending} onPress={submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="title"
        label={t('title')}
        placeholder={t('titlePlaceholder')}
      />
      <Deferred>
        <ReadingFields control={control} />
        <FormProvider {...form}>
          <SettingsFields />
        </FormProvider>
      </Deferred>
      <DiscardGuard hasChanges={formState.isDirty && !groupId} />
    </Screen>
  );
}
