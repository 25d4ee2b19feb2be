import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { ListSection } from '../../components/molecules/ListSection';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import type { NamedUser } from '../../features/discover/blockedUsers';
import { useBlockedUsers } from '../../hooks/useBlockedUsers';

export function BlockUserRow({ user }: { user: NamedUser }): ReactElement {
  const { t } = useTranslation('discover');
  const { userIds, blockUser, unblockUser } = useBlockedUsers();
  return (
    <Column gap="xs">
      <ListSection>
        <SwitchRow
          icon={Ban}
          title={t('block', { name: user.displayName })}
          isOn={userIds.includes(user.userId)}
          onChange={isOn => (isOn ? blockUser(user) : unblockUser(user.userId))}
        />
      </ListSection>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('blockHint')}
      </AppText>
    </Column>
  );
}
