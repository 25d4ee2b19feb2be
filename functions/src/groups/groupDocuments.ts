import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import { getSearchFields } from '../../../src/features/discover/searchTerms';
import { countPages } from '../../../src/features/groups/unitProgress';
import type { Caller } from '../callables/createCallable';
import type { GroupDocument, MemberDocument, UnitDocument } from '../database/documents';
import { collections } from '../database/references';
import { sumUnitCounters } from '../units/unitCounters';
import { getUnitId } from '../units/unitDocuments';

export type RoundSettings = Pick<
  GroupDocument,
  | 'seriesId'
  | 'roundNumber'
  | 'title'
  | 'description'
  | 'type'
  | 'visibility'
  | 'splitMode'
  | 'pagesPerUnit'
  | 'dueDate'
  | 'autoStartNextRound'
  | 'maxOpenUnitCount'
  | 'inviteCode'
  | 'creatorId'
  | 'creatorName'
>;

export type Round = { group: GroupDocument; members: MemberDocument[]; units: UnitDocument[] };

export function getRoundId(seriesId: string, roundNumber: number): string {
  return `${seriesId}_${roundNumber}`;
}

export function getSeriesId(groupId: string): string {
  return groupId.slice(0, groupId.lastIndexOf('_'));
}

export function createMember(
  groupId: string,
  { userId, displayName }: Caller,
  role: MemberDocument['role'],
): MemberDocument {
  return { groupId, userId, displayName, role, heldUnitIds: [], joinedAt: Timestamp.now() };
}

/** Returns an active round whose counters match `members` and `units`. */
export function createRound(
  settings: RoundSettings,
  members: MemberDocument[],
  units: UnitDocument[],
): Round {
  const group: GroupDocument = {
    isUnderReview: false,
    ...settings,
    ...getSearchFields(settings),
    isLatestRound: true,
    ...sumUnitCounters(units),
    totalPages: units.reduce((sum, unit) => sum + countPages(unit), 0),
    memberCount: members.length,
    status: 'active',
    lastFinisherId: null,
    closingHolderId: null,
    closingHolderName: null,
    createdAt: Timestamp.now(),
    completedAt: null,
  };
  return { group, members, units };
}

/** Adds `member` to `batch`; the caller keeps the group's `memberCount` in step. */
export function stageMember(batch: WriteBatch, seriesId: string, member: MemberDocument): void {
  batch.create(collections.members(member.groupId).doc(member.userId), member);
  batch.set(collections.joinedSeries(member.userId).doc(seriesId), { groupId: member.groupId });
}

/** Adds all documents of a round to `batch`, which fails if the round exists. */
export function stageRound(batch: WriteBatch, { group, members, units }: Round): void {
  const groupId = getRoundId(group.seriesId, group.roundNumber);
  batch.create(collections.groups().doc(groupId), group);
  for (const member of members) stageMember(batch, group.seriesId, member);
  for (const unit of units) batch.create(collections.units(groupId).doc(getUnitId(unit)), unit);
}

/** Adds the series that starts with `firstRound` to `batch`, which fails if its code is in use. */
export function stageSeries(batch: WriteBatch, firstRound: Round): void {
  const { seriesId, inviteCode, createdAt } = firstRound.group;
  batch.create(collections.series().doc(seriesId), {
    inviteCode,
    latestRoundNumber: 1,
    completedRoundCount: firstRound.group.status === 'completed' ? 1 : 0,
    createdAt,
    updatedAt: createdAt,
  });
  batch.create(collections.inviteCodes().doc(inviteCode), { seriesId });
  stageRound(batch, firstRound);
}
