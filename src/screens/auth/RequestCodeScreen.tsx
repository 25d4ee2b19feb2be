import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { requestEmailCodeSchema } from '../../features/accounts/emailCode';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/useTheme';
import { EmailField } from './AccountFields';
import { TermsNotice } from './TermsNotice';

const formSchema = requestEmailCodeSchema.pick({ email: true });

export function RequestCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('emailCode');
  const navigation = useNavigation();
  const { auth } = useServices();
  const { language } = useTheme();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: route.params,
  });
  const request = useServerAction(auth.requestEmailCode, {
    onSuccess: (_result, { email }) =>
      navigation.navigate('VerifyCode', { email, isJustSent: true }),
  });
  const submit = handleSubmit(({ email }) => request.mutate({ email, language }));

  return (
    <Screen header={{}}>
      <PageTitle title={t('title')} subtitle={t('subtitle')} />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={request.error} onRetry={submit} />
      <Button label={t('send')} isBusy={request.isPending} onPress={submit} />
      <Button
        variant="plain"
        label={t('haveCode')}
        onPress={handleSubmit(({ email }) =>
          navigation.navigate('VerifyCode', { email, isJustSent: false }),
        )}
      />
      <TermsNotice />
    </Screen>
  );
}
