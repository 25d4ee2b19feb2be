import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/useTheme';
import { EmailForm } from './EmailForm';
import { TermsNotice } from './TermsNotice';

export function RequestCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('emailCode');
  const navigation = useNavigation();
  const { auth } = useServices();
  const { language } = useTheme();
  const request = useServerAction((email: string) => auth.requestEmailCode({ email, language }));

  function sendCode(email: string): void {
    request.mutate(email, {
      onSuccess: () => navigation.navigate('VerifyCode', { email, isJustSent: true }),
    });
  }

  return (
    <Screen header={{}}>
      <PageTitle title={t('title')} subtitle={t('subtitle')} />
      <EmailForm
        defaultEmail={route.params.email}
        action={{ label: t('send'), onPress: sendCode }}
        request={request}
        secondaryAction={{
          label: t('haveCode'),
          onPress: email => navigation.navigate('VerifyCode', { email, isJustSent: false }),
        }}
      />
      <TermsNotice />
    </Screen>
  );
}
