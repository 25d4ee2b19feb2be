import { DAY_MS } from '../../functions/src/limits/rateLimit';
import { addDays, toLocalDate } from '../../src/features/dates/calendarDate';
import {
  ALL_PAGES,
  createTestGroup,
  type TestGroup,
  type TestGroupOptions,
} from '../testing/createTestGroup';
import { describeFamilyGroup } from './familyGroup';
import { createSampleReaders, pickReader } from './sampleReaders';
import type { SeedUsers } from './seedUsers';

export function describeGroups({ elif, ayse, hasan, omar }: SeedUsers): TestGroupOptions[] {
  const now = Date.now();
  const today = toLocalDate(now);
  const friends = createSampleReaders(9);
  const congregation = createSampleReaders(400);
  return [
    {
      ...describeFamilyGroup(ayse, elif, [hasan, omar]),
      inviteCode: 'HATM2345',
      createdAt: now - 3 * DAY_MS,
    },
    { title: 'For baby Zehra', creator: elif, createdAt: now - 4 * DAY_MS },
    {
      title: 'Friday circle',
      creator: elif,
      splitMode: 'pageRange',
      pagesPerUnit: 5,
      dueDate: addDays(today, 20),
      createdAt: now - 5 * DAY_MS,
      getHolding: ({ index, startPage }) => {
        if (index < 6) return { holder: pickReader(friends, startPage), pagesRead: ALL_PAGES };
        if (startPage === 102) return { holder: elif, pagesRead: 2 };
        return startPage === 107 ? { holder: hasan, pagesRead: 3 } : null;
      },
    },
    {
      title: 'Neighbours’ hatim',
      creator: elif,
      dueDate: addDays(today, -2),
      createdAt: now - 16 * DAY_MS,
      getHolding: ({ index }) => ({
        holder: pickReader([ayse, ...friends], index),
        pagesRead: index % 7 === 0 ? index / 7 : ALL_PAGES,
      }),
    },
    {
      title: 'Cousins’ hatim',
      description: 'One page to go.',
      creator: hasan,
      createdAt: now - 6 * DAY_MS,
      getHolding: ({ index }) =>
        index === 30
          ? { holder: elif, pagesRead: 22 }
          : { holder: pickReader([hasan, ayse, ...friends], index), pagesRead: ALL_PAGES },
    },
    {
      title: 'Mawlid hatim',
      creator: ayse,
      closingHolder: elif,
      createdAt: now - 8 * DAY_MS,
      completedAt: now - 2 * DAY_MS,
      getHolding: ({ index }) => ({ holder: pickReader([elif, ayse, omar, ...friends], index) }),
    },
    {
      title: 'Jawshan for Ramadan',
      type: 'jawshan',
      creator: ayse,
      createdAt: now - 7 * DAY_MS,
      getHolding: ({ index }) => {
        if (index === 41) return { holder: elif };
        if (index > 55) return null;
        return { holder: pickReader(friends, index), pagesRead: index <= 40 ? ALL_PAGES : 0 };
      },
    },
    {
      title: 'Central Mosque community hatim',
      description: 'Two pages each. Everyone is welcome.',
      visibility: 'public',
      creator: hasan,
      members: [...congregation, elif],
      splitMode: 'pageRange',
      pagesPerUnit: 2,
      createdAt: now - 9 * DAY_MS,
      getHolding: ({ startPage }) =>
        startPage < 440
          ? { holder: pickReader(congregation, startPage), pagesRead: startPage % 7 }
          : null,
    },
    {
      title: 'RAMAZAN HATMİ',
      visibility: 'public',
      creator: ayse,
      inviteCode: 'RMZN2345',
      getHolding: ({ index }) =>
        index <= 11 ? { holder: pickReader(friends, index), pagesRead: index * 3 } : null,
    },
    { title: 'خَتْمَة الجمعة', visibility: 'public', creator: omar, members: friends },
  ];
}

/** Returns the groups in the order above; the first is the family hatim. */
export function seedGroups(users: SeedUsers): Promise<TestGroup[]> {
  return Promise.all(describeGroups(users).map(createTestGroup));
}
