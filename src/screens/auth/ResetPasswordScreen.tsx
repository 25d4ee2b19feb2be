import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { signInSchema } from '../../features/accounts/credentials';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/useTheme';
import { EmailField } from './AccountFields';

const formSchema = signInSchema.pick({ email: true });

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { auth } = useServices();
  const { language } = useTheme();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: route.params,
  });
  const reset = useServerAction((email: string) => auth.sendPasswordReset(email, language));
  const submit = handleSubmit(({ email }) => reset.mutate(email));

  if (reset.isSuccess) {
    return (
      <Screen header={{}}>
        <EmptyState
          icon={MailCheck}
          title={t('resetSentTitle')}
          message={t('resetSent', { email: reset.variables })}
          action={{ label: t('backToSignIn'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={{}}>
      <PageTitle title={t('resetTitle')} subtitle={t('resetSubtitle')} />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={reset.error} onRetry={submit} />
      <Button label={t('sendResetLink')} isBusy={reset.isPending} onPress={submit} />
    </Screen>
  );
}
