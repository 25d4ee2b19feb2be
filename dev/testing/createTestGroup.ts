import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import type { Caller } from '../../functions/src/callables/createCallable';
import type { MemberDocument, UnitDocument } from '../../functions/src/database/documents';
import {
  createMember,
  createRound,
  getRoundId,
  stageSeries,
  type RoundSettings,
} from '../../functions/src/groups/groupDocuments';
import { generateInviteCode } from '../../functions/src/groups/inviteCodes';
import { createFreeUnit, getUnitId } from '../../functions/src/units/unitDocuments';
import { DEFAULT_GROUP_SETTINGS, type CreatedGroup } from '../../src/features/groups/groupRequests';
import { planUnits, type UnitRange } from '../../src/features/groups/planUnits';
import { applyPageChange } from '../../src/features/groups/unitProgress';
import { getJuzPages, PAGE_COUNT } from '../../src/features/quran/juzPages';
import { firestore } from './admin';

/** Pass as `pagesRead` for a finished unit. */
export const ALL_PAGES = PAGE_COUNT;

/** A TestUser, or a member who has no account. */
export type Reader = Caller;

export type Holding = { holder: Reader; pagesRead?: number; guestName?: string };

export type TestGroupOptions = Partial<
  Omit<RoundSettings, 'roundNumber' | 'creatorId' | 'creatorName'>
> & {
  creator: Reader;
  /** Members besides the creator and the holders, who join automatically. */
  members?: Reader[];
  /** Replaces the units that `type`, `splitMode` and `pagesPerUnit` would give. */
  ranges?: UnitRange[];
  /** Returns who holds the unit with `range`, or nothing for a free unit. */
  getHolding?: (range: UnitRange) => Holding | null | undefined;
  /** Completes the group. Units without a holding are then finished by this member. */
  closingHolder?: Reader;
  createdAt?: number;
  completedAt?: number;
};

export type TestGroup = CreatedGroup & { seriesId: string };

/** Returns the id of the unit that starts on the first page of `juz`. */
export function getJuzUnitId(juz: number): string {
  return getUnitId(getJuzPages(juz));
}

/** Returns members without accounts, which cost one write each. */
export function createReaders(
  readerCount: number,
  getName = (index: number): string => `Member ${index + 1}`,
): Reader[] {
  return Array.from({ length: readerCount }, (_, index) => ({
    userId: randomUUID(),
    displayName: getName(index),
  }));
}

function createUnit(groupId: string, range: UnitRange, holding?: Holding | null): UnitDocument {
  const unit = createFreeUnit(groupId, range);
  if (!holding) return unit;
  return {
    ...applyPageChange(unit, { pagesRead: holding.pagesRead ?? 0 }),
    holderId: holding.holder.userId,
    holderName: holding.holder.displayName,
    guestName: holding.guestName ?? null,
    revision: 1,
  };
}

/** The first of `readers` is the creator; the others join in order, a millisecond apart. */
function createMembers(
  groupId: string,
  readers: Reader[],
  units: UnitDocument[],
  firstJoinTime: number,
): MemberDocument[] {
  const uniqueReaders = new Map(readers.map(reader => [reader.userId, reader])).values();
  return [...uniqueReaders].map((reader, index, all) => ({
    ...createMember(groupId, reader, index === 0 ? 'creator' : 'member'),
    heldUnitIds: units.filter(unit => unit.holderId === reader.userId).map(getUnitId),
    joinedAt: Timestamp.fromMillis(firstJoinTime - all.length + index),
  }));
}

/** Writes a group in any state with one batch, without calling or triggering a function. */
export async function createTestGroup(options: TestGroupOptions): Promise<TestGroup> {
  const {
    creator,
    members = [],
    ranges,
    getHolding,
    closingHolder,
    createdAt = Date.now(),
    completedAt = Date.now(),
    ...overrides
  } = options;
  const settings: RoundSettings = {
    ...DEFAULT_GROUP_SETTINGS,
    seriesId: randomUUID(),
    roundNumber: 1,
    title: 'Family hatim',
    inviteCode: generateInviteCode(),
    creatorId: creator.userId,
    creatorName: creator.displayName,
    ...overrides,
  };
  const groupId = getRoundId(settings.seriesId, 1);

  const unitRanges = ranges ?? planUnits(settings);
  const holdings = unitRanges.map(range => {
    const holding = getHolding?.(range);
    return closingHolder ? { holder: closingHolder, ...holding, pagesRead: ALL_PAGES } : holding;
  });
  const units = unitRanges.map((range, index) => createUnit(groupId, range, holdings[index]));
  const holders = holdings.flatMap(holding => holding?.holder ?? []);
  const readers = [creator, ...members, ...holders, closingHolder ?? creator];

  const round = createRound(settings, createMembers(groupId, readers, units, createdAt), units);
  round.group = {
    ...round.group,
    createdAt: Timestamp.fromMillis(createdAt),
    ...(closingHolder && {
      status: 'completed',
      completedAt: Timestamp.fromMillis(completedAt),
      lastFinisherId: closingHolder.userId,
      closingHolderId: closingHolder.userId,
      closingHolderName: closingHolder.displayName,
    }),
  };

  const batch = firestore.batch();
  stageSeries(batch, round);
  await batch.commit();
  return { groupId, seriesId: settings.seriesId, inviteCode: settings.inviteCode };
}
