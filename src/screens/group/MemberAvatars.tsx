import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/atoms/Avatar';
import { Tappable } from '../../components/atoms/Tappable';
import type { Group } from '../../features/groups/group';
import { useMembers } from '../../hooks/useGroups';
import { MIN_TARGET_SIZE } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

const AVATAR_COUNT = 3;
const AVATAR_SIZE = 34;

/** Reads only the members that it shows, whatever the size of the group. */
export function MemberAvatars({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const members = useMembers(group.id, AVATAR_COUNT).data ?? [];
  const otherCount = group.memberCount - AVATAR_COUNT;
  const avatarStyle = [styles.avatar, { borderColor: colors.heroEnd }];

  return (
    <Tappable
      aria-label={t('memberCount', { count: group.memberCount })}
      onPress={() => navigation.navigate('Members', { groupId: group.id })}
      style={styles.row}
    >
      {members.map(member => (
        <Avatar
          key={member.userId}
          name={member.displayName}
          size={AVATAR_SIZE}
          style={avatarStyle}
        />
      ))}
      {otherCount > 0 && (
        <Avatar text={`\u200e+${otherCount}`} size={AVATAR_SIZE} style={avatarStyle} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', minHeight: MIN_TARGET_SIZE },
  avatar: { borderWidth: 2, marginEnd: -4 },
});
