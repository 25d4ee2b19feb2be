import { collection } from 'firebase/firestore';
import type { CalendarDate } from '../../features/dates/calendarDate';
import type { BadgeAwards } from '../../features/habits/badges';
import type { HabitRecords } from '../../features/habits/readingDates';
import type { HabitService } from '../habits';
import type { FirebaseClient } from './client';
import { watchQuery } from './snapshots';

type HabitDocument =
  { id: 'summary'; readingDates: CalendarDate[] } | ({ id: 'badges' } & BadgeAwards);

function toHabitRecords(documents: HabitDocument[]): HabitRecords {
  return {
    readingDates: documents.find(document => document.id === 'summary')?.readingDates ?? [],
    badgeAwards: documents.find(document => document.id === 'badges') ?? {},
  };
}

export function createHabitService({ firestore }: FirebaseClient): HabitService {
  return {
    watchHabits: (userId, observer) =>
      watchQuery<HabitDocument>(collection(firestore, 'users', userId, 'habits'), {
        next: documents => observer.next(toHabitRecords(documents)),
        error: observer.error,
      }),
  };
}
