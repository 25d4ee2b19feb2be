import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toLocalDate, type CalendarDate } from '../../features/dates/calendarDate';
import type { Group } from '../../features/groups/group';
import { listIndexFractions } from '../../features/groups/indexProgress';
import { calculatePercent } from '../../features/groups/unitProgress';
import { useGroupText } from '../../hooks/useGroupText';
import { formatDate } from '../../i18n/formatDate';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Column } from '../atoms/Column';
import { Icon } from '../atoms/Icon';
import { ProgressBar } from '../atoms/ProgressBar';
import { Row } from '../atoms/Row';
import { SegmentRing } from '../atoms/SegmentRing';

type Props = { group: Group; today: CalendarDate; onOpen: (groupId: string) => void };

export const GroupCard = memo(function GroupCard({ group, today, onOpen }: Props): ReactElement {
  const { t } = useTranslation(['groups', 'groupTools', 'common']);
  const { language, isLargeText } = useTheme();
  const { getFreeText, getDueText } = useGroupText();
  const percent = calculatePercent(group);
  const labels = [
    group.type === 'jawshan' && t('jawshanType'),
    group.roundNumber > 1 && t('groupTools:round', { number: group.roundNumber }),
  ];
  const details = group.completedAt
    ? [t('completedOn', { date: formatDate(toLocalDate(group.completedAt), 'dayMonth', language) })]
    : [getFreeText(group), group.dueDate && getDueText(group.dueDate, today)];

  return (
    <Card onPress={() => onOpen(group.id)}>
      <Row>
        {!isLargeText && (
          <SegmentRing size={52} segments={listIndexFractions(group)}>
            {group.status === 'completed' && <Icon icon={Check} size={20} />}
          </SegmentRing>
        )}
        <Column isFlexible gap="xxs">
          <AppText variant="subtitle">{group.title}</AppText>
          <AppText variant="caption" color="textMuted">
            {[...labels, ...details].filter(Boolean).join(' · ')}
          </AppText>
          <Row>
            <Column isFlexible>
              <ProgressBar fraction={percent / 100} />
            </Column>
            <AppText variant="subtitle" color="brand" isTabular>
              {t('common:percent', { percent })}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
