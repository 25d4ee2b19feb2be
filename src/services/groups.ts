import type {
  Group,
  GroupPreview,
  Member,
  RemovedMember,
  Series,
  Unit,
} from '../features/groups/group';
import type {
  AssignUnitInput,
  ChangedUnits,
  CreatedGroup,
  CreateGroupInput,
  GroupReference,
  JoinGroupInput,
  LogPagesInput,
  MemberReference,
  ReleaseUnitInput,
  RemoveMemberInput,
  ShareOutUnitsInput,
  SplitUnitInput,
  StartNextRoundInput,
  TakeNextFreeUnitInput,
  TakeRangeInput,
  UnitReference,
  UpdateGroupInput,
} from '../features/groups/groupRequests';
import type { Observer, Unsubscribe } from './subscription';

/** Watchers report only data that the server has confirmed. Calls reject with an AppError. */
export type GroupService = {
  watchMyGroups: (userId: string, observer: Observer<Group[]>) => Unsubscribe;
  /** The user's unfinished units in all groups. */
  watchMyOpenUnits: (userId: string, observer: Observer<Unit[]>) => Unsubscribe;
  watchGroup: (groupId: string, observer: Observer<Group>) => Unsubscribe;
  watchUnits: (groupId: string, observer: Observer<Unit[]>) => Unsubscribe;
  /** The first `memberLimit` members in order of joining. */
  watchMembers: (groupId: string, memberLimit: number, observer: Observer<Member[]>) => Unsubscribe;
  watchSeries: (seriesId: string, observer: Observer<Series | null>) => Unsubscribe;
  createGroup: (input: CreateGroupInput) => Promise<CreatedGroup>;
  getGroupPreview: (input: { inviteCode: string }) => Promise<GroupPreview>;
  joinGroup: (input: JoinGroupInput) => Promise<{ groupId: string }>;
  takeUnit: (input: UnitReference) => Promise<ChangedUnits>;
  releaseUnit: (input: ReleaseUnitInput) => Promise<ChangedUnits>;
  logPages: (input: LogPagesInput) => Promise<ChangedUnits>;
  transferClosingPrayer: (input: MemberReference) => Promise<void>;
  takeRange: (input: TakeRangeInput) => Promise<ChangedUnits>;
  takeNextFreeUnit: (input: TakeNextFreeUnitInput) => Promise<ChangedUnits>;
  splitUnit: (input: SplitUnitInput) => Promise<ChangedUnits>;
  mergeUnits: (input: UnitReference) => Promise<void>;
  assignUnit: (input: AssignUnitInput) => Promise<ChangedUnits>;
  shareOutUnits: (input: ShareOutUnitsInput) => Promise<ChangedUnits>;
  updateGroup: (input: UpdateGroupInput) => Promise<void>;
  resetInviteCode: (input: GroupReference) => Promise<void>;
  deleteGroup: (input: GroupReference) => Promise<void>;
  startNextRound: (input: StartNextRoundInput) => Promise<GroupReference>;
  leaveGroup: (input: GroupReference) => Promise<void>;
  removeMember: (input: RemoveMemberInput) => Promise<void>;
  listRemovedMembers: (input: GroupReference) => Promise<RemovedMember[]>;
  readmitMember: (input: MemberReference) => Promise<void>;
  remindMember: (input: MemberReference) => Promise<void>;
};
