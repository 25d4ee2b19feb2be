import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/molecules/EmptyState';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/useTheme';
import { EmailForm } from './EmailForm';

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { auth } = useServices();
  const { language } = useTheme();
  const reset = useServerAction((email: string) => auth.sendPasswordReset(email, language));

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
      <EmailForm
        defaultEmail={route.params.email}
        action={{ label: t('sendResetLink'), onPress: reset.mutate }}
        request={reset}
      />
    </Screen>
  );
}
