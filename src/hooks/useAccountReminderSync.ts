import { useEffect, useMemo } from 'react';
import { listDueGroups } from '../features/alerts/accountReminders';
import { listMyParts } from '../features/groups/myParts';
import { useAccountRemindersStore } from '../store/alertStore';
import { useMyGroups, useMyUnits } from './useGroups';
import { useReadingDates } from './useReadingDates';
import { useToday } from './useToday';

/** Copies the user's due dates and today's reading to where the alert scheduler finds them. */
export function useAccountReminderSync(): void {
  const today = useToday();
  const hasReadToday = useReadingDates().includes(today);
  const { data: groups } = useMyGroups();
  const { data: units } = useMyUnits();
  const dueGroups = useMemo(
    () => groups && units && listDueGroups(listMyParts(groups, units)),
    [groups, units],
  );

  useEffect(() => {
    // The stored values stand until the queries have loaded.
    const stored = useAccountRemindersStore.getState().reminders;
    const reminders = {
      lastReadingDate: hasReadToday ? today : (stored?.lastReadingDate ?? null),
      dueGroups: dueGroups ?? stored?.dueGroups ?? [],
    };
    if (JSON.stringify(reminders) !== JSON.stringify(stored)) {
      useAccountRemindersStore.setState({ reminders });
    }
  }, [today, hasReadToday, dueGroups]);
}
