import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { IconButton } from '../../components/atoms/IconButton';
import { useInbox } from '../../hooks/useInbox';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

export function InboxButton(): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const count = useInbox().data?.filter(notification => !notification.readAt).length ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={count > 0 ? t('titleWithUnread', { count }) : t('title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.accentFill }]}>
          <AppText variant="tiny" color="onAccentFill" maxScale={1} isCentered>
            {count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    end: -spacing.xxs,
    minWidth: 20,
    height: 20,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
