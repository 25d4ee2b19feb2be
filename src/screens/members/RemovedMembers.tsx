import { useQuery } from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { Sheet } from '../../components/organisms/Sheet';
import type { Group, RemovedMember } from '../../features/groups/group';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../store/toastStore';

/** The creator's row that leads to the removed members; nothing if there are none. */
export function RemovedMembers({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation('groupTools');
  const { groups } = useServices();
  const sheet = useDisclosure();
  const groupId = group.id;
  const query = useQuery({
    // A removal changes memberCount, which loads the list again.
    queryKey: ['removedMembers', groupId, group.memberCount],
    queryFn: () => groups.listRemovedMembers({ groupId }),
    placeholderData: previous => previous,
    gcTime: 0,
  });
  const readmission = useServerAction(
    ({ userId }: RemovedMember) => groups.readmitMember({ groupId, userId }),
    {
      onSuccess: (_, { displayName }) => {
        sheet.close();
        showToast(t('readmitted', { name: displayName }));
        void query.refetch();
      },
    },
  );

  if (!query.data?.length) return null;
  return (
    <>
      <ListSection>
        <ListRow icon={UserX} title={t('removedMembers')} onPress={sheet.open} />
      </ListSection>
      <Sheet title={t('removedMembers')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <AppText color="textMuted">{t('readmitHint')}</AppText>
        <ErrorBanner error={readmission.error} />
        {query.data.map(member => (
          <Row key={member.userId} isWrapping>
            <Column style={styles.name}>
              <AppText variant="bodyStrong">{member.displayName}</AppText>
            </Column>
            <Button
              variant="tonal"
              size="small"
              label={t('readmit')}
              accessibleName={`${t('readmit')}: ${member.displayName}`}
              isBusy={readmission.isPending && readmission.variables.userId === member.userId}
              onPress={() => readmission.mutate(member)}
            />
          </Row>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1 },
});
