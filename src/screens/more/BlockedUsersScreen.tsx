import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Row';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ItemList } from '../../components/organisms/ItemList';
import { Screen } from '../../components/organisms/Screen';
import { useBlockedUsers } from '../../hooks/useBlockedUsers';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation('discover');
  const { displayNames, unblockUser } = useBlockedUsers();
  return (
    <Screen header={{ title: t('blockedUsers') }} hasOwnScroll>
      <ItemList
        data={Object.entries(displayNames)}
        keyExtractor={([userId]) => userId}
        renderItem={({ item: [userId, name] }) => (
          <Card>
            <Row isWrapping>
              <Avatar name={name} />
              <AppText variant="bodyStrong" style={styles.name}>
                {name}
              </AppText>
              <Button
                variant="tonal"
                size="small"
                label={t('unblock')}
                accessibleName={t('unblockUser', { name })}
                onPress={() => unblockUser(userId)}
                style={styles.button}
              />
            </Row>
          </Card>
        )}
        ListEmptyComponent={<EmptyState icon={ShieldCheck} message={t('blockedEmpty')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The name takes the free width of a shared line; a wrapped button fills its own line.
  name: { flexGrow: 100, flexBasis: 96 },
  button: { flexGrow: 1 },
});
