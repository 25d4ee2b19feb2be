import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { FormField } from '../../components/molecules/FormField';
import { DiscardGuard } from '../../components/organisms/DiscardGuard';
import { Screen } from '../../components/organisms/Screen';
import type { Group } from '../../features/groups/group';
import { groupSettingsSchema } from '../../features/groups/groupRequests';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { SettingsFields } from './SettingsFields';

export function EditGroupForm({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation(['groupTools', 'groups', 'common']);
  const navigation = useNavigation();
  const { groups } = useServices();
  const form = useForm({
    resolver: zodResolver(groupSettingsSchema),
    defaultValues: groupSettingsSchema.parse(group),
  });
  const update = useServerAction(groups.updateGroup);
  const submit = form.handleSubmit(settings => update.mutate({ ...settings, groupId: group.id }));

  // An effect, so that the discard guard is off before the screen closes.
  useEffect(() => {
    if (update.isSuccess) navigation.goBack();
  }, [update.isSuccess, navigation]);

  return (
    <Screen
      header={{ title: t('edit') }}
      footer={
        <>
          <ErrorBanner error={update.error} />
          <Button label={t('common:save')} isBusy={update.isPending} onPress={submit} />
        </>
      }
    >
      <FormField control={form.control} name="title" label={t('groups:title')} />
      <FormProvider {...form}>
        <SettingsFields />
      </FormProvider>
      <DiscardGuard hasChanges={form.formState.isDirty && !update.isSuccess} />
    </Screen>
  );
}
