import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { PageTitle } from '../../components/molecules/PageTitle';
import { TextField } from '../../components/molecules/TextField';
import { DiscardGuard } from '../../components/organisms/DiscardGuard';
import { Screen } from '../../components/organisms/Screen';
import { feedbackSchema, MAX_FEEDBACK_LENGTH } from '../../features/accounts/feedback';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const { profiles } = useServices();
  const { userId } = useSession();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { text: '' },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const send = useServerAction((text: string) => profiles.sendFeedback(userId, text));
  const submit = handleSubmit(({ text }) => send.mutate(text));
  const counts = { length: field.value.trim().length, max: MAX_FEEDBACK_LENGTH };
  const isEmpty = counts.length === 0;

  if (send.isSuccess) {
    return (
      <Screen header={{}}>
        <EmptyState
          icon={HeartHandshake}
          title={t('feedbackSentTitle')}
          message={t('feedbackSent')}
          action={{ label: t('common:done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={{}}
      footer={
        <>
          <ErrorBanner error={send.error} />
          <Button label={t('send')} isBusy={send.isPending} onPress={submit} />
        </>
      }
    >
      <PageTitle title={t('feedback')} subtitle={t('feedbackSubtitle')} />
      <TextField
        ref={field.ref}
        label={t('feedbackLabel')}
        multiline
        value={field.value}
        onChangeText={field.onChange}
        hint={t('feedbackLength', counts)}
        error={fieldState.error && (isEmpty ? t('feedbackRequired') : t('feedbackTooLong', counts))}
      />
      <DiscardGuard hasChanges={!isEmpty} />
    </Screen>
  );
}
