import { auth, collections, firestore } from '../../../dev/testing/admin';
import { callInProcess, type FunctionName } from '../../../dev/testing/callInProcess';
import { ALL_PAGES, createTestGroup } from '../../../dev/testing/createTestGroup';
import { readMembers } from '../../../dev/testing/readState';
import { waitUntil } from '../../../dev/testing/waitUntil';
import type { ErrorReason } from '../../../src/features/errors/AppError';
import { eraseUserData } from '../../src/accounts/eraseUserData';
import { propagateDisplayName } from '../../src/accounts/propagateDisplayName';
import { completeGroup } from '../../src/groups/completeGroup';
import { createMember, stageMember } from '../../src/groups/groupDocuments';
import { purgeGroup } from '../../src/groups/purgeGroup';
import { awardBadges } from '../../src/habits/awardBadges';
import { inboxPush } from '../../src/push/inboxPush';
import { startAutomaticRound } from '../../src/rounds/startAutomaticRound';
import { createFreeUnit } from '../../src/units/unitDocuments';
import { createScenario, getEmail, type Scenario, type Users } from './scenario';

export type WriteCase = {
  /** The function's name, and after a space what is special about the case. */
  title: string;
  getOptions?: Parameters<typeof createScenario>[0];
  prepare?: (scenario: Scenario) => Promise<unknown>;
  run: (scenario: Scenario) => Promise<unknown>;
  /** The refusal, which states the result, if the repeat follows a run that succeeded. */
  repeatReason?: ErrorReason;
};

const SETTINGS = {
  title: 'Hatim',
  description: '',
  visibility: 'private',
  dueDate: null,
  autoStartNextRound: false,
  maxOpenUnitCount: 2,
};

/** `getInput` adds to the scenario's `groupId`. */
function callAs(
  role: keyof Users,
  name: FunctionName,
  getInput?: (scenario: Scenario) => object,
): Pick<WriteCase, 'title' | 'run'> {
  return {
    title: name,
    run: scenario =>
      callInProcess(scenario[role], name, { groupId: scenario.groupId, ...getInput?.(scenario) }),
  };
}

const targetHolder = ({ holder }: Scenario): object => ({ userId: holder.userId });
const startSecondRound = callAs('creator', 'startNextRound').run;
const takeFreeUnit = callAs('holder', 'takeUnit', () => ({ unitId: '9' })).run;
const removeHolder = callAs('creator', 'removeMember', targetHolder);
const logPage = callAs('holder', 'logPages', () => ({
  unitId: '5',
  operationId: 'log',
  localDate: '2027-01-10',
  pageDelta: 1,
}));

const getFullRoundOptions: WriteCase['getOptions'] = ({ holder }) => ({
  autoStartNextRound: true,
  getHolding: () => ({ holder }),
});

async function createHolderHistory(scenario: Scenario): Promise<void> {
  const { holder, seriesId } = scenario;
  await auth.createUser({ uid: holder.userId, email: getEmail(holder) });
  await createTestGroup({ creator: holder, seriesId: `${seriesId}-own`, ranges: [] });
  await logPage.run(scenario);
  await takeFreeUnit(scenario);
  await startSecondRound(scenario);
}

/** Writes what a deleted second round leaves behind. A real deletion would start the trigger. */
async function createOrphans({ seriesId, holder, member }: Scenario): Promise<void> {
  const groupId = `${seriesId}_2`;
  const batch = firestore.batch();
  for (const user of [holder, member]) {
    stageMember(batch, seriesId, createMember(groupId, user, 'member'));
  }
  const range = { index: 1, startPage: 1, endPage: 4 };
  batch.create(collections.units(groupId).doc('1'), createFreeUnit(groupId, range));
  await batch.commit();
}

export const CALLABLE_CASES: WriteCase[] = [
  {
    ...callAs('stranger', 'createProfile', () => ({
      displayName: 'Elif',
      language: 'tr',
      theme: 'dark',
    })),
    prepare: async ({ stranger }) => {
      await auth.createUser({ uid: stranger.userId, email: getEmail(stranger) });
      await collections.users().doc(stranger.userId).delete();
    },
  },
  {
    title: 'deleteAccount',
    prepare: createHolderHistory,
    run: async ({ holder, seriesId }) => {
      await callInProcess(holder, 'deleteAccount', {});
      // onGroupDeleted finishes the group of which the user was the last member.
      const ownSeriesRef = collections.series().doc(`${seriesId}-own`);
      await waitUntil(async () => !(await ownSeriesRef.get()).exists);
    },
  },
  callAs('stranger', 'createGroup', () => ({
    ...SETTINGS,
    type: 'quran',
    splitMode: 'juz',
    operationId: 'create',
  })),
  callAs('stranger', 'joinGroup', ({ inviteCode }) => ({ inviteCode })),
  callAs('creator', 'updateGroup', () => SETTINGS),
  callAs('creator', 'resetInviteCode'),
  {
    title: 'deleteGroup',
    run: async ({ creator, groupId }) => {
      await callInProcess(creator, 'deleteGroup', { groupId });
      await waitUntil(async () => (await readMembers(groupId)).length === 0);
    },
  },
  callAs('creator', 'startNextRound'),
  { ...callAs('creator', 'leaveGroup'), title: 'leaveGroup as the creator' },
  { ...callAs('holder', 'leaveGroup'), title: 'leaveGroup with units' },
  { ...removeHolder, title: 'removeMember from two rounds', prepare: startSecondRound },
  { ...callAs('creator', 'readmitMember', targetHolder), prepare: removeHolder.run },
  { ...callAs('creator', 'remindMember', targetHolder), repeatReason: 'reminderLimit' },
  callAs('member', 'takeUnit', () => ({ unitId: '9' })),
  {
    ...callAs('holder', 'takeUnit', () => ({ unitId: '13' })),
    title: 'takeUnit with a merged notification',
    prepare: takeFreeUnit,
  },
  callAs('member', 'takeRange', () => ({ startPage: 11, endPage: 14 })),
  callAs('member', 'takeNextFreeUnit', () => ({ operationId: 'next' })),
  {
    ...callAs('member', 'takeNextFreeUnit', () => ({ operationId: 'next' })),
    title: 'takeNextFreeUnit in a full round',
    getOptions: getFullRoundOptions,
  },
  callAs('creator', 'splitUnit', () => ({
    unitId: '9',
    ranges: [9, 11].map(startPage => ({ startPage, endPage: startPage + 1 })),
  })),
  callAs('creator', 'mergeUnits', () => ({ unitId: '9' })),
  callAs('creator', 'assignUnit', ({ member }) => ({ unitId: '9', userId: member.userId })),
  {
    ...callAs('creator', 'shareOutUnits', ({ holder, member }) => ({
      userIds: [holder.userId, member.userId],
    })),
    repeatReason: 'noFreeUnit',
  },
  callAs('creator', 'releaseUnit', () => ({ unitId: '5', keepPagesRead: true })),
  logPage,
  {
    ...callAs('member', 'transferClosingPrayer', targetHolder),
    getOptions: ({ member }) => ({ closingHolder: member }),
  },
  {
    ...callAs('stranger', 'createReport', () => ({ reason: 'spam' })),
    getOptions: () => ({ visibility: 'public' }),
    prepare: async ({ holder, member, groupId }) => {
      for (const user of [holder, member]) {
        await callInProcess(user, 'createReport', { groupId, reason: 'spam' });
      }
    },
  },
];

/** The emulator does not retry a trigger, so these cases call its work directly. */
export const TRIGGER_CASES: WriteCase[] = [
  {
    title: 'onGroupUpdated completing a group',
    getOptions: ({ holder }) => ({ getHolding: () => ({ holder, pagesRead: ALL_PAGES }) }),
    run: ({ groupId }) => completeGroup(groupId, inboxPush),
  },
  {
    title: 'onGroupUpdated starting a round',
    getOptions: getFullRoundOptions,
    run: ({ seriesId }) => startAutomaticRound(seriesId),
  },
  {
    title: 'onGroupDeleted',
    prepare: createOrphans,
    run: ({ seriesId }) => purgeGroup(`${seriesId}_2`),
  },
  {
    title: 'onProfileUpdated',
    getOptions: ({ holder }) => ({ closingHolder: { ...holder, displayName: 'Old name' } }),
    run: ({ holder }) => propagateDisplayName(holder.userId),
  },
  { title: 'onProfileDeleted', run: ({ holder }) => eraseUserData(holder.userId) },
  {
    title: 'onReadingDatesWritten',
    run: ({ holder }) => awardBadges([holder.userId], ['streak7']),
  },
];

export async function prepareCase({ getOptions, prepare }: WriteCase): Promise<Scenario> {
  const scenario = await createScenario(getOptions);
  await prepare?.(scenario);
  return scenario;
}
