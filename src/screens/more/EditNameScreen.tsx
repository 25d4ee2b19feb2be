import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { PageTitle } from '../../components/molecules/PageTitle';
import { DiscardGuard } from '../../components/organisms/DiscardGuard';
import { Screen } from '../../components/organisms/Screen';
import { createProfileSchema } from '../../features/accounts/profile';
import { useProfile } from '../../hooks/useProfile';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../store/toastStore';
import { NameField } from '../auth/AccountFields';

const formSchema = createProfileSchema.pick({ displayName: true });

export function EditNameScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const { profiles } = useServices();
  const profile = useProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: profile.displayName },
  });
  const save = useServerAction(
    (displayName: string) => profiles.updateProfile(profile.id, { displayName }),
    { onSuccess: () => showToast(t('nameSaved')) },
  );
  const submit = handleSubmit(({ displayName }) => save.mutate(displayName));

  // An effect, so that the discard guard is off before the screen closes.
  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  return (
    <Screen header={{}}>
      <PageTitle title={t('editName')} />
      <NameField
        control={control}
        name="displayName"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={save.error} onRetry={submit} />
      <Button label={t('common:save')} isBusy={save.isPending} onPress={submit} />
      <DiscardGuard hasChanges={formState.isDirty && !save.isSuccess} />
    </Screen>
  );
}
