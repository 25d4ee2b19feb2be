import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { signUpSchema, type Credentials } from '../../features/accounts/credentials';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useSignUpStore } from '../../store/signUpStore';
import { useTheme } from '../../theme/useTheme';
import { EmailField, NameField, PasswordField } from './AccountFields';
import { EmailCodeButton } from './EmailCodeButton';
import { TermsNotice } from './TermsNotice';

export function SignUpScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { auth } = useServices();
  const { language } = useTheme();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });
  const signUp = useServerAction((credentials: Credentials) => auth.signUp(credentials, language));
  const submit = handleSubmit(({ displayName, email, password }) => {
    useSignUpStore.setState({ email, displayName });
    signUp.mutate({ email, password });
  });
  const getEmail = (): string => getValues('email');

  return (
    <Screen header={{}}>
      <PageTitle title={t('signUpTitle')} subtitle={t('signUpSubtitle')} />
      <NameField
        control={control}
        name="displayName"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        hint={t('passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={signUp.error} onRetry={submit} />
      <Button label={t('signUp')} isBusy={signUp.isPending} onPress={submit} />
      <EmailCodeButton label={t('signUpWithCode')} getEmail={getEmail} />
      <Button
        variant="plain"
        label={t('haveAccount')}
        onPress={() => navigation.dispatch(StackActions.replace('SignIn', { email: getEmail() }))}
      />
      <TermsNotice />
    </Screen>
  );
}
