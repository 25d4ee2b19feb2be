import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Repeat from 'lucide-react-native/icons/repeat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { IconBadge } from '../../components/atoms/IconBadge';
import { Row } from '../../components/atoms/Row';
import { addDays, toLocalDate, type CalendarDate } from '../../features/dates/calendarDate';
import type { InboxNotification } from '../../features/notifications/notification';
import { getNotificationPath } from '../../features/notifications/notificationPath';
import { useNotificationText } from '../../hooks/useNotificationText';
import { formatDate } from '../../i18n/formatDate';
import { usePendingLinkStore } from '../../store/pendingLinkStore';
import { useTheme } from '../../theme/useTheme';

const ICONS: Record<InboxNotification['type'], LucideIcon> = {
  unitTaken: BookOpen,
  unitAssigned: BookOpen,
  unitReleased: Undo,
  closingPrayerReceived: HandHeart,
  readingReminder: BellRing,
  groupCompleted: Sparkles,
  roundStarted: Repeat,
  removedFromGroup: UserMinus,
};

type Props = { notification: InboxNotification; isNew: boolean; today: CalendarDate };

export function NotificationCard({ notification, isNew, today }: Props): ReactElement {
  const { t } = useTranslation('inbox');
  const { language, isLargeText } = useTheme();
  const getText = useNotificationText();
  const date = toLocalDate(notification.createdAt);
  const namedDays = { [today]: t('today'), [addDays(today, -1)]: t('yesterday') };
  const dateText = namedDays[date] ?? formatDate(date, 'dayMonth', language);
  const hasDestination = notification.type !== 'removedFromGroup';
  const openDestination = (): void =>
    usePendingLinkStore.setState({ path: getNotificationPath(notification) });

  return (
    <Card fill={isNew ? 'card' : 'section'} onPress={hasDestination ? openDestination : undefined}>
      <Row>
        {!isLargeText && (
          <IconBadge
            icon={ICONS[notification.type]}
            fill={isNew ? 'accentFill' : 'track'}
            color={isNew ? 'onAccentFill' : 'brand'}
          />
        )}
        <Column isFlexible gap="xxs">
          <AppText variant="bodyStrong" maxScale={1.7}>
            {getText(notification)}
          </AppText>
          <AppText variant="caption" color="textMuted" maxScale={1.5}>
            {[isNew && t('unread'), notification.groupTitle, dateText].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
