import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { calculatePagesPerDay } from '../../features/groups/pace';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { useToday } from '../../hooks/useToday';

/** How much of `units` to read each day to meet the group's due date. */
export function PaceText({ group, units }: GroupWithUnits): ReactElement | null {
  const { t } = useTranslation('groupTools');
  const count = calculatePagesPerDay(units, group.dueDate, useToday());
  if (count === null) return null;
  return (
    <AppText variant="caption" color="textMuted" isCentered>
      {t(`${group.type}Pace`, { count })}
    </AppText>
  );
}
