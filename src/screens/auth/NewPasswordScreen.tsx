import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { signUpSchema } from '../../features/accounts/credentials';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useAccountStepStore } from '../../store/accountStepStore';
import { showToast } from '../../store/toastStore';
import { PasswordField } from './AccountFields';

const formSchema = signUpSchema.pick({ password: true });

function closeOffer(): void {
  useAccountStepStore.setState({ passwordOfferEmail: null });
}

/** Follows a code sign-in that revoked the password of an unverified account. */
export function NewPasswordScreen(): ReactElement {
  const { t } = useTranslation(['emailCode', 'auth']);
  const { auth } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const save = useServerAction(auth.setPassword, {
    onSuccess: () => {
      showToast(t('passwordSaved'));
      closeOffer();
    },
  });
  const submit = handleSubmit(({ password }) => save.mutate(password));

  return (
    <Screen>
      <PageTitle title={t('passwordTitle')} subtitle={t('passwordSubtitle')} />
      <PasswordField
        control={control}
        name="password"
        hint={t('auth:passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={save.error} onRetry={submit} />
      <Button label={t('savePassword')} isBusy={save.isPending} onPress={submit} />
      <Button variant="plain" label={t('notNow')} onPress={closeOffer} />
    </Screen>
  );
}
