import { useTranslation } from 'react-i18next';
import type { Unit, UnitStatus } from '../../features/groups/group';
import { getReaderName, sumPagesRead } from '../../features/groups/indexProgress';
import { buildInviteLink } from '../../features/groups/inviteCode';
import { calculatePercent, countPages } from '../../features/groups/unitProgress';
import { mergeAdjacentUnits } from '../../features/groups/unitRuns';
import { useErrorToast } from '../../hooks/useErrorToast';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { useGroupText } from '../../hooks/useGroupText';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../i18n/formatDate';
import { useTheme } from '../../theme/useTheme';

const STATUS_MARKS: Record<UnitStatus, string> = { free: '⬜', taken: '📖', done: '✅' };

/** Returns a function that shares each part, its reader and its state as a chat message. */
export function useShareList({ group, units }: GroupWithUnits): () => void {
  const { t } = useTranslation(['groups', 'groupTools', 'common']);
  const { settings, share } = useServices();
  const { language } = useTheme();
  const { getPartName } = useGroupText();
  const showError = useErrorToast();

  function describeUnit(unit: Unit): string {
    const reader = unit.status === 'free' ? t('free') : (getReaderName(unit) ?? t('formerMember'));
    const isStarted = unit.status === 'taken' && unit.pagesRead > 0;
    const progress = isStarted ? ` (${unit.pagesRead}/${countPages(unit)})` : '';
    return `${STATUS_MARKS[unit.status]} ${getPartName(group.type, unit)}: ${reader}${progress}`;
  }

  return () => {
    const percent = calculatePercent({ ...group, pagesRead: sumPagesRead(units) });
    const heading = [
      group.title,
      group.roundNumber > 1 && t('groupTools:round', { number: group.roundNumber }),
      t('common:percent', { percent }),
      group.dueDate && t('dueOn', { date: formatDate(group.dueDate, 'dayMonth', language) }),
    ];
    const paragraphs = [
      heading.filter(Boolean).join(' · '),
      group.description,
      mergeAdjacentUnits(units).map(describeUnit).join('\n'),
      buildInviteLink(settings.inviteBaseUrl, group.inviteCode),
    ];
    share.shareText(paragraphs.filter(Boolean).join('\n\n')).catch(showError);
  };
}
