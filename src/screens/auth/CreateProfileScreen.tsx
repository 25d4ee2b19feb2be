import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { createProfileSchema } from '../../features/accounts/profile';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { useSettingsStore } from '../../store/settingsStore';
import { useSignUpStore } from '../../store/signUpStore';
import { useTheme } from '../../theme/useTheme';
import { LoadingScreen } from '../status/LoadingScreen';
import { NameField } from './AccountFields';

const formSchema = createProfileSchema.pick({ displayName: true });

/** Creates the profile with the name from the sign-up form, and asks for a name if there is none. */
export function CreateProfileScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { profiles } = useServices();
  const { email } = useSession();
  const { language } = useTheme();
  const theme = useSettingsStore(state => state.theme) ?? 'system';
  const signUpName = useSignUpStore(state => (state.email === email ? state.displayName : ''));
  const signOut = useSignOut();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: signUpName },
  });
  const { mutate, error, isPending, isSuccess } = useServerAction((displayName: string) =>
    profiles.createProfile({ displayName, language, theme }),
  );
  const submit = handleSubmit(({ displayName }) => mutate(displayName));

  useEffect(() => {
    if (signUpName) mutate(signUpName);
  }, [signUpName, mutate]);

  if (signUpName && !error && !formState.isSubmitted) return <LoadingScreen />;
  return (
    <Screen>
      <PageTitle title={t('nameTitle')} />
      <NameField control={control} name="displayName" onSubmitEditing={() => submit()} />
      <ErrorBanner error={error} onRetry={submit} />
      <Button label={t('common:continue')} isBusy={isPending || isSuccess} onPress={submit} />
      <Button variant="plain" label={t('useAnotherAccount')} onPress={signOut.mutate} />
    </Screen>
  );
}
