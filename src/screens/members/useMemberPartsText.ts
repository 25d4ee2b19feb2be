import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupType, Unit } from '../../features/groups/group';
import { groupItems } from '../../features/collections/groupItems';
import { sumPageCounts, sumPagesRead } from '../../features/groups/indexProgress';
import { useGroupWithUnits } from '../../hooks/useGroups';
import { useGroupText } from '../../hooks/useGroupText';

/** Returns a function that says what a member reads and how far they are; '' until that is known. */
export function useMemberPartsText(groupId: string): (userId: string) => string {
  const { t } = useTranslation(['groups', 'groupTools']);
  const { getIndexName } = useGroupText();
  const { group, units } = useGroupWithUnits(groupId).data ?? {};
  const unitsByHolder = useMemo(() => groupItems(units ?? [], unit => unit.holderId), [units]);

  function nameParts(type: GroupType, heldUnits: Unit[]): string {
    const indexes = [...new Set(heldUnits.map(unit => unit.index))];
    if (indexes.length > 2) return t('groupTools:heldParts', { count: heldUnits.length });
    const [first = '', second] = indexes.map(index => getIndexName(type, index));
    return second ? t('groupTools:indexPair', { first, second }) : first;
  }

  return userId => {
    if (!group) return '';
    const heldUnits = unitsByHolder.get(userId)?.filter(unit => unit.guestName === null) ?? [];
    if (heldUnits.length === 0) return group.status === 'active' ? t('groupTools:noPart') : '';

    const parts = nameParts(group.type, heldUnits);
    const pagesRead = sumPagesRead(heldUnits);
    const count = sumPageCounts(heldUnits);
    if (pagesRead === count) return `${parts} · ${t('done')}`;
    const progress =
      group.type === 'quran'
        ? t('pageProgress', { pagesRead, count })
        : t('progress', { pagesRead, totalPages: count });
    return `${parts} · ${progress}`;
  };
}
