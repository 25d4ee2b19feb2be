import BookOpen from 'lucide-react-native/icons/book-open';
import Eraser from 'lucide-react-native/icons/eraser';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { PageTitle } from '../../components/molecules/PageTitle';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import { Screen } from '../../components/organisms/Screen';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useProfile } from '../../hooks/useProfile';
import { useAccountStepStore } from '../../store/accountStepStore';

/** Explains and confirms. DeletingAccountScreen then replaces the app and does the deletion. */
export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { id, email } = useProfile();
  const sheet = useDisclosure();
  return (
    <Screen header={{}}>
      <PageTitle title={t('deleteAccount')} subtitle={t('deleteSubtitle', { email })} />
      <ListSection>
        <ListRow icon={Eraser} title={t('deleteData')} subtitle={t('deleteDataHint')} />
        <ListRow icon={BookOpen} title={t('deleteParts')} subtitle={t('deletePartsHint')} />
        <ListRow icon={Users} title={t('deleteGroups')} subtitle={t('deleteGroupsHint')} />
      </ListSection>
      <Button variant="danger" label={t('deleteAccount')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        cancelLabel={t('keepAccount')}
        actions={[
          {
            label: t('deleteConfirm'),
            variant: 'danger',
            onPress: () => useAccountStepStore.setState({ deletingUserId: id }),
          },
        ]}
      />
    </Screen>
  );
}
