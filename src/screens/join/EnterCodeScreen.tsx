import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { FormField } from '../../components/molecules/FormField';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { groupPreviewSchema } from '../../features/groups/groupRequests';
import { extractInviteCode, formatInviteCode } from '../../features/groups/inviteCode';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';

export function EnterCodeScreen(): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { groups, clipboard } = useServices();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(groupPreviewSchema),
    defaultValues: { inviteCode: '' },
  });
  const lookup = useServerAction(groups.getGroupPreview, {
    onSuccess: (preview, { inviteCode }) => {
      // After the user has left this screen, the action would replace the one now on top.
      if (!navigation.isFocused()) return;
      navigation.dispatch(StackActions.replace('Join', { inviteCode, preview }));
    },
  });
  const submit = handleSubmit(input => lookup.mutate(input));

  async function pasteAndSubmit(): Promise<void> {
    const code = extractInviteCode(await clipboard.readText());
    if (code) setValue('inviteCode', formatInviteCode(code));
    await submit();
  }

  return (
    <Screen header={{}}>
      <PageTitle title={t('joinTitle')} subtitle={t('joinHint')} />
      <FormField
        control={control}
        name="inviteCode"
        label={t('inviteCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={lookup.error} />
      <Button label={t('findGroup')} isBusy={lookup.isPending} onPress={submit} />
      <Button variant="tonal" icon={ClipboardPaste} label={t('paste')} onPress={pasteAndSubmit} />
    </Screen>
  );
}
