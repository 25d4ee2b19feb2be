import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { FormField } from '../../components/molecules/FormField';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { verifyEmailCodeSchema } from '../../features/accounts/emailCode';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useAccountStepStore } from '../../store/accountStepStore';
import { ResendCodeButton } from './ResendCodeButton';

type Props = StaticScreenProps<{ email: string; isJustSent: boolean }>;

export function VerifyCodeScreen({ route }: Props): ReactElement {
  const { email, isJustSent } = route.params;
  const { t } = useTranslation(['emailCode', 'auth']);
  const { auth } = useServices();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(verifyEmailCodeSchema),
    defaultValues: { email, code: '' },
  });
  const signIn = useServerAction(auth.signInWithEmailCode, {
    onSuccess: ({ isPasswordRevoked }) =>
      useAccountStepStore.setState({ passwordOfferEmail: isPasswordRevoked ? email : null }),
  });
  const submit = handleSubmit(input => signIn.mutate(input));

  function clearAttempt(): void {
    reset();
    signIn.reset();
  }

  return (
    <Screen header={{}}>
      <PageTitle title={t('enterTitle')} subtitle={t('enterSubtitle', { email })} />
      <FormField
        control={control}
        name="code"
        label={t('code')}
        hint={t('codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={signIn.error} onRetry={submit} />
      <Button label={t('auth:signIn')} isBusy={signIn.isPending} onPress={submit} />
      <ResendCodeButton email={email} isJustSent={isJustSent} onSent={clearAttempt} />
    </Screen>
  );
}
