import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { signInSchema } from '../../features/accounts/credentials';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { EmailField, PasswordField } from './AccountFields';
import { EmailCodeButton } from './EmailCodeButton';

export function SignInScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation(['auth', 'emailCode']);
  const navigation = useNavigation();
  const { auth } = useServices();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const signIn = useServerAction(auth.signIn);
  const submit = handleSubmit(credentials => signIn.mutate(credentials));
  const getEmail = (): string => getValues('email');

  return (
    <Screen header={{}}>
      <PageTitle title={t('signInTitle')} subtitle={t('signInSubtitle')} />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={signIn.error} onRetry={submit} />
      <Button label={t('signIn')} isBusy={signIn.isPending} onPress={submit} />
      <EmailCodeButton label={t('emailCode:signInWithCode')} getEmail={getEmail} />
      <Column>
        <Button
          variant="plain"
          label={t('forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: getEmail() })}
        />
        <Button
          variant="plain"
          label={t('needAccount')}
          onPress={() => navigation.dispatch(StackActions.replace('SignUp', { email: getEmail() }))}
        />
      </Column>
    </Screen>
  );
}
